import { useNavigation } from '@react-navigation/native';
import { FlatList, View } from 'react-native';
import { useLimitGate } from '../../hooks/useLimitGate';
import { useProperties } from '../../hooks/useProperties';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { RootNavigation } from '../../navigation/routes';
import { useStyles } from '../../theme';
import { InlineAction, Screen, useContentStyle } from '../Common';
import { ConnectionBanner } from '../Sync';
import { EmptyProperties } from './EmptyProperties';
import { PropertyCard } from './PropertyCard';
import { createStyles } from './style';

export function PropertiesScreen() {
    const styles = useStyles(createStyles);
    const contentStyle = useContentStyle();
    const navigation = useNavigation<RootNavigation>();
    const properties = useProperties();
    const checkLimit = useLimitGate();
    const refreshProps = usePullToRefresh();

    const openEditor = async () => {
        if (await checkLimit('properties')) navigation.navigate('PropertyEditor');
    };
    const openJoinForm = () => navigation.navigate('Join');
    const openImport = () => navigation.navigate('MapImport');

    const actions = (
        <View style={styles.actions}>
            <InlineAction
                icon="plus-circle"
                title="New property"
                onPress={() => void openEditor()}
            />
            <InlineAction
                icon="account-multiple-plus"
                title="Join with code"
                onPress={openJoinForm}
            />
        </View>
    );
    const importAction = (
        <InlineAction
            icon="file-import-outline"
            title="Import"
            label="Import a map"
            onPress={openImport}
        />
    );

    return (
        <Screen
            title="Properties"
            actions={properties.length > 0 && <View>{importAction}</View>}
            scrollable={false}
        >
            <FlatList
                data={properties}
                keyExtractor={(property) => property.id}
                renderItem={({ item }) => <PropertyCard property={item} />}
                // Each card draws its terrain, and about two fit on a screen.
                initialNumToRender={2}
                windowSize={5}
                ListHeaderComponent={
                    <>
                        {properties.length > 0 && actions}
                        <ConnectionBanner />
                    </>
                }
                ListHeaderComponentStyle={styles.listHeader}
                ListEmptyComponent={
                    <EmptyProperties
                        onCreate={() => void openEditor()}
                        onJoin={openJoinForm}
                        onImport={openImport}
                    />
                }
                {...refreshProps}
                contentContainerStyle={contentStyle}
            />
        </Screen>
    );
}
