import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useRecords } from '../../hooks/useRecords';
import { useSyncStatus } from '../../hooks/useSyncStatus';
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
    const { refresh } = useSyncStatus();
    const [isRefreshing, setIsRefreshing] = useState(false);

    const addBuck = () => navigation.navigate('BuckEditor');
    const scorePhoto = () => navigation.navigate('AntlerScore');
    const refreshVault = () => {
        setIsRefreshing(true);
        void refresh().finally(() => setIsRefreshing(false));
    };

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
                initialNumToRender={3}
                windowSize={5}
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
                refreshing={isRefreshing}
                onRefresh={refreshVault}
                columnWrapperStyle={styles.gridRow}
                contentContainerStyle={contentStyle}
            />
        </Screen>
    );
}
