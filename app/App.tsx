import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider, ErrorBoundary } from './src/components/Common';
import { RootNavigator } from './src/navigation/RootNavigator';
import { BillingProvider } from './src/providers/BillingProvider';
import { DataProvider } from './src/providers/DataProvider';
import { OfflineMapsProvider } from './src/providers/OfflineMapsProvider';
import type { BillingServiceFactory } from './src/services/billing.service';
import { ThemeProvider } from './src/theme';
import { FONT_ASSETS } from './src/theme/fonts';

// RootNavigator hides the splash screen once the first screen is ready.
void SplashScreen.preventAutoHideAsync();

export interface AppProps {
    /** The base URL of the Leeside API. */
    apiUrl: string;
    /** Store billing. Without it, the Paywall says that subscriptions are not on sale. */
    createBilling?: BillingServiceFactory;
}

export function App({ apiUrl, createBilling }: AppProps) {
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    // After a font error the app still works, in the system font.
    const canRenderText = areFontsLoaded || fontError !== null;
    return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
                <StatusBar style="auto" />
                <ErrorBoundary>
                    <DataProvider apiUrl={apiUrl}>
                        <BillingProvider createBilling={createBilling}>
                            <OfflineMapsProvider>
                                <ConfirmProvider>
                                    {canRenderText && <RootNavigator />}
                                </ConfirmProvider>
                            </OfflineMapsProvider>
                        </BillingProvider>
                    </DataProvider>
                </ErrorBoundary>
            </ThemeProvider>
        </SafeAreaProvider>
    );
}
