import type { Property } from '@leeside/core/model';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { PropertyTabParamList } from '../../navigation/routes';
import { TabScene } from '../../navigation/TabScene';
import { TopTabBar } from '../../navigation/TopTabBar';
import { AssessmentTab } from '../Assessment/AssessmentTab';
import { Deferred } from '../Common';
import { MapTab } from '../MapTab/MapTab';
import { MembersTab } from '../Members/MembersTab';
import { StandsTab } from '../Stands/StandsTab';

const Tabs = createBottomTabNavigator<PropertyTabParamList>();

export function PropertyTabs({ property }: { property: Property }) {
    return (
        <Tabs.Navigator
            // Android's back button leaves the property from any tab, as the header's does.
            backBehavior="none"
            screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
            tabBar={(props) => <TopTabBar {...props} />}
            screenLayout={({ children }) => <TabScene tabBarEdge="top">{children}</TabScene>}
        >
            <Tabs.Screen name="Map">
                {() => (
                    <Deferred>
                        <MapTab property={property} />
                    </Deferred>
                )}
            </Tabs.Screen>
            <Tabs.Screen name="Stands" options={{ lazy: false }}>
                {() => <StandsTab property={property} />}
            </Tabs.Screen>
            <Tabs.Screen name="Assessment">
                {() => <AssessmentTab property={property} />}
            </Tabs.Screen>
            <Tabs.Screen name="Members">{() => <MembersTab property={property} />}</Tabs.Screen>
        </Tabs.Navigator>
    );
}
