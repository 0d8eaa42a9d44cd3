import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';

/** Tab labels share one row, so they follow the system text size only this far. */
export const MAX_TAB_FONT_SCALE = 1.2;

/** Lists what a tab bar displays, with React Navigation's default press behavior. */
export function listTabItems({ state, descriptors, navigation }: BottomTabBarProps) {
    return state.routes.map((route, index) => {
        const { options } = descriptors[route.key];
        const isSelected = index === state.index;
        return {
            key: route.key,
            label: options.title ?? route.name,
            renderIcon: options.tabBarIcon,
            isSelected,
            onPress: () => {
                const event = navigation.emit({
                    type: 'tabPress',
                    target: route.key,
                    canPreventDefault: true,
                });
                if (!isSelected && !event.defaultPrevented) {
                    navigation.navigate(route.name, route.params);
                }
            },
        };
    });
}
