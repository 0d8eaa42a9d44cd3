import { App } from '@leeside/app/App';
import { registerRootComponent } from 'expo';
import { createStandInBilling } from './stand-in-billing';

function getApiUrl(): string {
    const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
    if (typeof apiUrl !== 'string') {
        throw new Error('EXPO_PUBLIC_API_URL is not set. Start the app with `npm run dev`.');
    }
    return apiUrl;
}

const API_URL = getApiUrl();
const createBilling = (userId: string) => createStandInBilling(API_URL, userId);

function DevelopmentApp() {
    return <App apiUrl={API_URL} createBilling={createBilling} />;
}

registerRootComponent(DevelopmentApp);
