import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from '../../src/components/Common';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import { BillingProvider } from '../../src/providers/BillingProvider';
import { SessionProvider } from '../../src/providers/SessionProvider';
import type { BillingServiceFactory } from '../../src/services/billing.service';
import { ThemeProvider } from '../../src/theme';
import type { TestDevice } from './test-device';

/** Renders every screen under the real navigators, on `device`. */
export async function renderApp(
    device: TestDevice,
    createBilling?: BillingServiceFactory
): Promise<void> {
    render(
        <SafeAreaProvider>
            <ThemeProvider>
                <SessionProvider auth={device.auth}>
                    <BillingProvider createBilling={createBilling}>
                        <ConfirmProvider>
                            <RootNavigator />
                        </ConfirmProvider>
                    </BillingProvider>
                </SessionProvider>
            </ThemeProvider>
        </SafeAreaProvider>
    );
    await act(async () => undefined);
}

/** Presses a button and lets the asynchronous work that it starts settle. */
export async function pressButton(name: string | RegExp): Promise<void> {
    await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

export function getTab(name: string) {
    return screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name });
}

export async function pressTab(name: string): Promise<void> {
    await act(async () => fireEvent.press(getTab(name)));
}
