import type { Snapshot } from '@leeside/core/model';
import { NavigationContainer, type NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from '../../src/components/Common';
import { useSession } from '../../src/hooks/useSession';
import { SessionProvider } from '../../src/providers/SessionProvider';
import type { Transport } from '../../src/services/http.service';
import { ThemeProvider } from '../../src/theme';
import { buildSnapshot } from './builders';
import { ManualClock, TestDevice, type CachedDownloads } from './test-device';

export interface RenderOptions extends CachedDownloads {
    /** The cached records. */
    snapshot?: Partial<Snapshot>;
    /** The values of `useStoredValue`, by key. */
    values?: Record<string, unknown>;
    /** The time of `useNow`. The default is `NOW_MS`. */
    nowMs?: number;
    isSignedOut?: boolean;
    /** By default the server is unreachable, so writes stay pending. */
    transport?: Transport;
}

const Stack = createNativeStackNavigator();

/** Unmounts its children at sign-out, as the root navigator does. */
function SignedInGate({ children }: { children: ReactNode }) {
    return useSession().status === 'signedIn' ? children : null;
}

/**
 * Renders `element` as the only screen of a stack, on a device whose app is launched. Its
 * navigation to other routes, and back, is recorded in `navigationActions`.
 */
export async function renderOnDevice(element: ReactElement, device: TestDevice) {
    const navigationActions: NavigationAction[] = [];
    const isSignedIn = device.auth.getState().status === 'signedIn';

    function Providers({ children }: { children: ReactNode }) {
        return (
            <SafeAreaProvider>
                <ThemeProvider>
                    <SessionProvider auth={device.auth}>
                        <ConfirmProvider>
                            <NavigationContainer
                                onUnhandledAction={(action) => navigationActions.push(action)}
                            >
                                <Stack.Navigator screenOptions={{ headerShown: false }}>
                                    <Stack.Screen name="Test">
                                        {() =>
                                            isSignedIn ? (
                                                <SignedInGate>{children}</SignedInGate>
                                            ) : (
                                                children
                                            )
                                        }
                                    </Stack.Screen>
                                </Stack.Navigator>
                            </NavigationContainer>
                        </ConfirmProvider>
                    </SessionProvider>
                </ThemeProvider>
            </SafeAreaProvider>
        );
    }

    const result = render(element, { wrapper: Providers });
    // Lets the launch sync, the icon font and the analyses settle.
    await act(async () => undefined);
    return {
        ...result,
        device,
        navigationActions,
        getRecords: device.getRecords,
    };
}

/** Renders `element` over the real data layer, signed in with a seeded cache. */
export async function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
    const device = new TestDevice(options.transport, new ManualClock(options.nowMs));
    if (!options.isSignedOut) {
        await device.seedSession('test-token', buildSnapshot(options.snapshot), options);
    }
    await device.launchApp();
    for (const [key, value] of Object.entries(options.values ?? {})) {
        await device.userData.values.setValue(key, value);
    }
    return renderOnDevice(element, device);
}
