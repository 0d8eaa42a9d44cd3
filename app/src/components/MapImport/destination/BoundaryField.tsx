import { getAcres } from '@leeside/core/geo';
import type { UnitSystem } from '@leeside/core/model';
import { formatArea } from '@leeside/core/units';
import { useState } from 'react';
import { View } from 'react-native';
import { usePreferences } from '../../../hooks/usePreferences';
import { MenuRow, ModalCard, TextField } from '../../Common';
import { matchesQuery } from '../search';
import type { BoundaryOption, DestinationForm } from './useDestinationForm';

const LABEL = 'Boundary';
/** A county's parcel file has thousands of outlines. The search field reaches the rest. */
const MAX_LISTED_OPTIONS = 20;

function getOptionTitle({ item }: BoundaryOption): string {
    return item?.name ?? 'A box around the items';
}

function formatOptionArea({ item, polygon }: BoundaryOption, units: UnitSystem): string {
    return formatArea(item?.enclosure.acres ?? getAcres(polygon), units);
}

export function BoundaryField({
    boundaryOptions,
    boundaryOption,
    selectBoundary,
}: DestinationForm) {
    const { units } = usePreferences();
    const [isOpen, setIsOpen] = useState(false);
    const [query, setQuery] = useState('');
    if (boundaryOptions.length === 0) return null;

    const listedOptions = boundaryOptions
        .filter((option) => matchesQuery(getOptionTitle(option), query))
        .slice(0, MAX_LISTED_OPTIONS);

    function chooseOption(option: BoundaryOption) {
        setIsOpen(false);
        selectBoundary(option);
    }

    return (
        <>
            <MenuRow
                icon="vector-polygon"
                title={LABEL}
                subtitle={
                    boundaryOption
                        ? `${getOptionTitle(boundaryOption)} · ${formatOptionArea(boundaryOption, units)}`
                        : 'Choose an outline'
                }
                onPress={() => setIsOpen(true)}
            />
            <ModalCard title={LABEL} visible={isOpen} onClose={() => setIsOpen(false)}>
                {boundaryOptions.length > MAX_LISTED_OPTIONS && (
                    <TextField
                        label="Search"
                        hint={`The ${MAX_LISTED_OPTIONS} largest matches are listed.`}
                        value={query}
                        onChangeText={setQuery}
                        autoCorrect={false}
                    />
                )}
                <View role="radiogroup" aria-label={LABEL}>
                    {listedOptions.map((option) => (
                        <MenuRow
                            key={option.item?.id ?? 'box'}
                            title={getOptionTitle(option)}
                            subtitle={formatOptionArea(option, units)}
                            selected={option === boundaryOption}
                            onPress={() => chooseOption(option)}
                        />
                    ))}
                </View>
            </ModalCard>
        </>
    );
}
