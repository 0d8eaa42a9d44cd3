import { type Feature, FEATURE_KINDS, type FeatureKind } from '@leeside/core/model';
import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { useFeatures } from '../../hooks/useFeatures';
import { useProperty } from '../../hooks/useProperty';
import type { RootScreenProps } from '../../navigation/routes';
import { Button, MissingRecordScreen, Screen, useContentStyle } from '../Common';
import { FeatureRow } from './FeatureRow';
import { KindMenu } from './KindMenu';

function compareFeatures(first: Feature, second: Feature): number {
    const kindOrder = FEATURE_KINDS.indexOf(first.kind) - FEATURE_KINDS.indexOf(second.kind);
    return kindOrder || first.name.localeCompare(second.name);
}

export function FeaturesScreen({ navigation, route }: RootScreenProps<'Features'>) {
    const { propertyId } = route.params;
    const property = useProperty(propertyId);
    const features = useFeatures(propertyId);
    const sortedFeatures = useMemo(() => [...features].sort(compareFeatures), [features]);
    const contentStyle = useContentStyle({ hasFooter: true });
    if (!property) return <MissingRecordScreen noun="property" />;

    // The editor replaces the list, so that saving returns to the map with the new shape on it.
    const drawFeature = (kind?: FeatureKind) =>
        navigation.replace('FeatureEditor', { propertyId, kind });

    return (
        <Screen
            showBack
            title="Trails and zones"
            subtitle={property.name}
            scrollable={false}
            footer={<Button icon="plus" title="Draw a trail or zone" onPress={drawFeature} />}
        >
            <FlatList
                data={sortedFeatures}
                keyExtractor={(feature) => feature.id}
                contentContainerStyle={contentStyle}
                renderItem={({ item }) => <FeatureRow property={property} feature={item} />}
                ListEmptyComponent={<KindMenu onSelect={drawFeature} />}
            />
        </Screen>
    );
}
