import { registerRootComponent } from 'expo';
import { App } from './App';

function getApiUrl(): string {
    // Expo inlines the value at build time.
    const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
    if (typeof apiUrl !== 'string' || !/^https?:\/\/./.test(apiUrl)) {
        throw new Error('EXPO_PUBLIC_API_URL must be the http(s) URL of the API at build time.');
    }
    return apiUrl.replace(/\/+$/, '');
}

const API_URL = getApiUrl();

function ProductionApp() {
    return <App apiUrl={API_URL} />;
}

registerRootComponent(ProductionApp);
