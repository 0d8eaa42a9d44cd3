import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { useMemo } from 'react';
import { AntlerScoreScreen } from '../components/AntlerScore/AntlerScoreScreen';
import { BuckDetailScreen } from '../components/BuckDetail/BuckDetailScreen';
import { BuckEditorScreen } from '../components/BuckEditor/BuckEditorScreen';
import { FeatureEditorScreen } from '../components/FeatureEditor/FeatureEditorScreen';
import { FeaturesScreen } from '../components/Features/FeaturesScreen';
import { JoinScreen } from '../components/Join/JoinScreen';
import { OfflineMapsScreen } from '../components/OfflineMaps/OfflineMapsScreen';
import { PaywallScreen } from '../components/Paywall/PaywallScreen';
import { PhotoViewerScreen } from '../components/PhotoViewer/PhotoViewerScreen';
import { PropertySettingsScreen } from '../components/PropertySettings/PropertySettingsScreen';
import { ReminderScheduler } from '../components/Reminders';
import { PropertyEditorScreen } from '../components/PropertyEditor/PropertyEditorScreen';
import { PropertyHomeScreen } from '../components/PropertyHome/PropertyHomeScreen';
import { RecoveryScreen } from '../components/Recovery/RecoveryScreen';
import { RegisterScreen } from '../components/SignIn/RegisterScreen';
import { SignInScreen } from '../components/SignIn/SignInScreen';
import { SitEditorScreen } from '../components/Sit/SitEditorScreen';
import { StandDetailScreen } from '../components/StandDetail/StandDetailScreen';
import { StandEditorScreen } from '../components/StandEditor/StandEditorScreen';
import { ChangesScreen } from '../components/Sync';
import { TapeSheetScreen } from '../components/TapeSheet/TapeSheetScreen';
import { WalkInScreen } from '../components/WalkIn/WalkInScreen';
import { useSession } from '../hooks/useSession';
import { createNavigationTheme, usePalette } from '../theme';
import { loadMapExportScreen, loadMapImportScreen } from './lazy-screens';
import { MainTabs } from './MainTabs';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREEN_OPTIONS = {
    headerShown: false,
    // From iOS 26 a swipe anywhere goes back, which conflicts with dragging a map or a chart.
    fullScreenGestureEnabled: false,
};

/** The session decides which screens exist, so signing in or out needs no navigation call. */
export function RootNavigator() {
    const { status } = useSession();
    const palette = usePalette();
    const theme = useMemo(() => createNavigationTheme(palette), [palette]);
    if (status === 'loading') return null;

    return (
        <NavigationContainer
            theme={theme}
            documentTitle={{ enabled: false }}
            onReady={SplashScreen.hide}
        >
            <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
                {status === 'signedIn' ? (
                    <>
                        <Stack.Screen name="Main" component={MainTabs} />
                        <Stack.Screen name="PropertyHome" component={PropertyHomeScreen} />
                        <Stack.Screen name="PropertyEditor" component={PropertyEditorScreen} />
                        <Stack.Screen name="PropertySettings" component={PropertySettingsScreen} />
                        <Stack.Screen name="MapImport" getComponent={loadMapImportScreen} />
                        <Stack.Screen name="MapExport" getComponent={loadMapExportScreen} />
                        <Stack.Screen name="Features" component={FeaturesScreen} />
                        <Stack.Screen name="FeatureEditor" component={FeatureEditorScreen} />
                        <Stack.Screen name="OfflineMaps" component={OfflineMapsScreen} />
                        <Stack.Screen name="StandEditor" component={StandEditorScreen} />
                        <Stack.Screen name="StandDetail" component={StandDetailScreen} />
                        <Stack.Screen name="WalkIn" component={WalkInScreen} />
                        <Stack.Screen name="SitEditor" component={SitEditorScreen} />
                        <Stack.Screen name="BuckEditor" component={BuckEditorScreen} />
                        <Stack.Screen name="BuckDetail" component={BuckDetailScreen} />
                        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
                        <Stack.Screen name="TapeSheet" component={TapeSheetScreen} />
                        <Stack.Screen name="AntlerScore" component={AntlerScoreScreen} />
                        <Stack.Screen name="Join" component={JoinScreen} />
                        <Stack.Screen name="Changes" component={ChangesScreen} />
                        <Stack.Screen name="Paywall" component={PaywallScreen} />
                    </>
                ) : (
                    <>
                        <Stack.Screen name="SignIn" component={SignInScreen} />
                        <Stack.Screen name="Register" component={RegisterScreen} />
                        <Stack.Screen name="Recovery" component={RecoveryScreen} />
                    </>
                )}
            </Stack.Navigator>
            <ReminderScheduler />
        </NavigationContainer>
    );
}
