import { createRectangle, getBounds, getVertices } from '@leeside/core/geo';
import {
    type ItemChoice,
    listPossibleKinds,
    type PlanEntry,
    type RecordKind,
    type WindSuggester,
} from '@leeside/core/map-import';
import { validateGoodWinds } from '@leeside/core/validation';
import { useMemo } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useStyles } from '../../../theme';
import {
    Button,
    ChipGroup,
    type ChipOption,
    FieldError,
    ModalCard,
    Typography,
} from '../../Common';
import { FEATURE_KIND_LABELS } from '../../Features';
import { NameField } from '../../RecordForm';
import { WindCompass } from '../../StandEditor/WindCompass';
import { STAND_TYPE_OPTIONS } from '../../Stands/labels';
import type { ImportTarget } from '../destination/useDestinationForm';
import { ItemLayer } from '../ItemLayer';
import { PreviewMap } from '../PreviewMap';
import { createStyles } from '../style';
import { isSelectable } from './groups';
import { WIND_BASIS_EXPLANATIONS } from './review-text';
import { useWindSuggestion } from './useWindSuggestion';

const KIND_LABELS: Record<RecordKind, string> = { stand: 'Stand', ...FEATURE_KIND_LABELS };

function listKindOptions({ item, standBlockReason }: PlanEntry): ChipOption<RecordKind | null>[] {
    const kinds = listPossibleKinds(item).filter((kind) => kind !== 'stand' || !standBlockReason);
    return [
        ...kinds.map((value) => ({ value, label: KIND_LABELS[value] })),
        { value: null, label: 'Leave out' },
    ];
}

interface ItemModalProps {
    entry: PlanEntry;
    target: ImportTarget;
    suggestWinds: WindSuggester;
    /** Closing keeps the edits. `changes` is undefined when there are none. */
    onClose: (changes?: ItemChoice) => void;
}

export function ItemModal({ entry, target, suggestWinds, onClose }: ItemModalProps) {
    const { item, choice } = entry;
    const styles = useStyles(createStyles);
    const selectedItems = useMemo(() => [item], [item]);
    const suggestion = useWindSuggestion(item, suggestWinds, choice.goodWinds.length === 0);
    // In the form, a null kind means that the item is left out.
    const { control, handleSubmit, formState } = useForm<ItemChoice>({
        mode: 'onChange',
        defaultValues: {
            ...choice,
            kind: choice.isIncluded && isSelectable(entry) ? choice.kind : null,
            goodWinds: suggestion?.winds ?? choice.goodWinds,
        },
    });
    const { errors, isDirty } = formState;
    const kind = useController({ control, name: 'kind', rules: { deps: 'goodWinds' } }).field;
    const standType = useController({ control, name: 'standType' }).field;
    const goodWinds = useController({
        control,
        name: 'goodWinds',
        rules: {
            validate: (winds, values) =>
                values.kind === 'stand' ? validateGoodWinds(winds) : undefined,
        },
    }).field;

    const submitForm = handleSubmit((values) =>
        onClose({
            ...values,
            name: values.name.trim(),
            isIncluded: values.kind !== null,
            kind: values.kind ?? choice.kind,
        })
    );
    const closeModal = () => (isDirty ? void submitForm() : onClose());

    return (
        <ModalCard
            title={choice.name}
            onClose={closeModal}
            footer={
                <>
                    <FieldError message={errors.goodWinds?.message} />
                    <Button title="Done" onPress={closeModal} />
                </>
            }
        >
            <PreviewMap
                bounds={getBounds([
                    ...getVertices(target.boundary),
                    ...getVertices(createRectangle(item.bounds)),
                ])}
                boundary={target.boundary}
                propertyId={target.id}
                style={[styles.stillMap, styles.itemMap]}
            >
                <ItemLayer variant="selected" items={selectedItems} />
            </PreviewMap>
            <ChipGroup
                label="Import as"
                options={listKindOptions(entry)}
                value={kind.value}
                onChange={kind.onChange}
            />
            {kind.value === 'stand' && (
                <>
                    <View>
                        <Typography variant="label">Good winds</Typography>
                        {suggestion && (
                            <Typography variant="caption">
                                {WIND_BASIS_EXPLANATIONS[suggestion.basis]}
                            </Typography>
                        )}
                    </View>
                    <WindCompass value={goodWinds.value} onChange={goodWinds.onChange} />
                    <ChipGroup
                        label="Type"
                        options={STAND_TYPE_OPTIONS}
                        value={standType.value}
                        onChange={standType.onChange}
                    />
                </>
            )}
            <NameField control={control} name="name" label="Name" />
        </ModalCard>
    );
}
