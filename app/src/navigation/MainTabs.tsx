import {
    createBottomTabNavigator,
    type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { Icon, type IconName } from '../components/Common';
import { PlanScreen } from '../components/Plan/PlanScreen';
import { PropertiesScreen } from '../components/Properties/PropertiesScreen';
import { useReminderTaps } from '../components/Reminders';
import { SettingsScreen } from '../components/Settings/SettingsScreen';
import { VaultScreen } from '../components/Vault/VaultScreen';
import { BottomTabBar } from './BottomTabBar';
import type { MainTabParamList } from './routes';
import { TabScene } from './TabScene';

const Tabs = createBottomTabNavigator<MainTabParamList>();

function createIconOptions(selectedIcon: IconName, idleIcon: IconName): BottomTabNavigationOptions {
    return {
        tabBarIcon: ({ focused, size }) => (
            <Icon
                name={focused ? selectedIcon : idleIcon}
                color={focused ? 'activeTab' : 'onControl'}
                size={size}
            />
        ),
    };
}

export function MainTabs() {
    useReminderTaps();
    return (
        <Tabs.Navigator
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <BottomTabBar {...props} />}
            screenLayout={({ children }) => <TabScene tabBarEdge="bottom">{children}</TabScene>}
        >
            <Tabs.Screen
                name="Properties"
                component={PropertiesScreen}
                options={createIconOptions('map', 'map-outline')}
            />
            <Tabs.Screen
                name="Plan"
                component={PlanScreen}
                options={{
                    ...createIconOptions('calendar-check', 'calendar-check-outline'),
                    lazy: false,
                }}
            />
            <Tabs.Screen
                name="Vault"
                component={VaultScreen}
                options={{
                    ...createIconOptions('image-multiple', 'image-multiple-outline'),
                    lazy: false,
                }}
            />
            <Tabs.Screen
                name="Settings"
                component={SettingsScreen}
                options={createIconOptions('cog', 'cog-outline')}
            />
        </Tabs.Navigator>
    );
}
