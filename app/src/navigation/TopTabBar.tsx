import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { ScrollView, View } from 'react-native';
import { Typography } from '../components/Common';
import { useStyles } from '../theme';
import { createStyles } from './style';
import { listTabItems, MAX_TAB_FONT_SCALE } from './tab-items';
import { TabButton } from './TabButton';

/** Tabs share the width by label length, and scroll sideways only when large text overflows. */
export function TopTabBar(props: BottomTabBarProps) {
    const styles = useStyles(createStyles);
    return (
        <ScrollView
            horizontal
            alwaysBounceHorizontal={false}
            showsHorizontalScrollIndicator={false}
            style={styles.topBar}
            contentContainerStyle={styles.topTabs}
        >
            <View role="tablist" style={styles.topTabs}>
                {listTabItems(props).map(({ key, renderIcon, ...tab }) => (
                    <TabButton key={key} style={styles.topTab} {...tab}>
                        <Typography
                            variant="chip"
                            color={tab.isSelected ? 'text' : 'caption'}
                            maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
                            style={styles.topTabLabel}
                        >
                            {tab.label}
                        </Typography>
                        <View
                            style={[styles.indicator, !tab.isSelected && styles.indicatorTrack]}
                        />
                    </TabButton>
                ))}
            </View>
        </ScrollView>
    );
}
