import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Typography } from '../components/Common';
import { usePalette, useStyles } from '../theme';
import { createStyles } from './style';
import { listTabItems, MAX_TAB_FONT_SCALE } from './tab-items';
import { TabButton } from './TabButton';

const ICON_SIZE = 28;

export function BottomTabBar(props: BottomTabBarProps) {
    const styles = useStyles(createStyles);
    const palette = usePalette();
    return (
        <View style={[styles.bottomBar, { paddingBottom: props.insets.bottom }]}>
            <View role="tablist" style={styles.bottomTabs}>
                {listTabItems(props).map(({ key, renderIcon, ...tab }) => {
                    const color = tab.isSelected ? 'activeTab' : 'onControl';
                    return (
                        <TabButton key={key} style={styles.bottomTab} {...tab}>
                            {renderIcon?.({
                                focused: tab.isSelected,
                                color: palette[color],
                                size: ICON_SIZE,
                            })}
                            <Typography
                                variant="caption"
                                color={color}
                                numberOfLines={1}
                                maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
                            >
                                {tab.label}
                            </Typography>
                        </TabButton>
                    );
                })}
            </View>
        </View>
    );
}
