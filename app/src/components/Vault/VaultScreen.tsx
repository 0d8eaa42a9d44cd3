import { useNavigation } from '@react-navigation/native';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useRecords } from '../../hooks/useRecords';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { RootNavigation } from '../../navigation/routes';
import { SIZE, useStyles } from '../../theme';
import { InlineAction, Screen, useContentStyle } from '../Common';
import { ConnectionBanner } from '../Sync';
import { BuckCard } from './BuckCard';
import { EmptyVault } from './EmptyVault';
import { createStyles } from './style';

export function VaultScreen() {
    const styles = useStyles(createStyles);
    const contentStyle = useContentStyle();
    const navigation = useNavigation<RootNavigation>();
    const newestBucksFirst = [...useRecords('bucks')].reverse();
    const columnCount = useWindowDimensions().width < SIZE.maxContentWidth ? 2 : 3;
    const refreshProps = usePullToRefresh();

    const addBuck = () => navigation.navigate('BuckEditor');
    const scorePhoto = () => navigation.navigate('AntlerScore');

    return (
        <Screen title="Vault" scrollable={false}>
            <FlatList
                key={columnCount}
                data={newestBucksFirst}
                numColumns={columnCount}
                keyExtractor={(buck) => buck.id}
                renderItem={({ item }) => (
                    <View style={[styles.gridCell, { width: `${100 / columnCount}%` }]}>
                        <BuckCard buck={item} />
                    </View>
                )}
                // Three rows fill the screen, and each has up to 12 photos.
                initialNumToRender={3}
                maxToRenderPerBatch={2}
                windowSize={3}
                ListHeaderComponent={
                    <>
                        {newestBucksFirst.length > 0 && (
                            <View style={styles.actions}>
                                <InlineAction
                                    icon="plus-circle"
                                    title="Add buck"
                                    onPress={addBuck}
                                />
                                <InlineAction
                                    icon="image-search"
                                    title="Score a photo"
                                    onPress={scorePhoto}
                                />
                            </View>
                        )}
                        <ConnectionBanner />
                    </>
                }
                ListHeaderComponentStyle={styles.listHeader}
                ListEmptyComponent={<EmptyVault onAdd={addBuck} onScore={scorePhoto} />}
                {...refreshProps}
                columnWrapperStyle={styles.gridRow}
                contentContainerStyle={contentStyle}
            />
        </Screen>
    );
}
