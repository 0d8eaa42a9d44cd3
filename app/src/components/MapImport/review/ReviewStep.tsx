import type { ChoiceOverrides, ItemChoice, PlanEntry } from '@leeside/core/map-import';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useWrites } from '../../../hooks/useWrites';
import { Loading, Screen } from '../../Common';
import { SaveFooter } from '../../RecordForm';
import type { ImportTarget } from '../destination/useDestinationForm';
import type { NamedMapFile } from '../file/ReadingProgress';
import { PlanEditor } from './PlanEditor';
import { getSaveTitle } from './review-text';
import { saveImport } from './save-import';
import { useImportPlan } from './useImportPlan';

interface ReviewStepProps {
    mapFile: NamedMapFile;
    target: ImportTarget;
    overrides: ChoiceOverrides;
    onChangeOverrides: (overrides: ChoiceOverrides) => void;
    onSaved: (propertyId: string) => void;
}

export function ReviewStep({
    mapFile,
    target,
    overrides,
    onChangeOverrides,
    onSaved,
}: ReviewStepProps) {
    const writes = useWrites();
    const { runAction, isRunning, errorMessage } = useAsyncAction();
    const { plan, suggestWinds } = useImportPlan(mapFile.items, target, overrides);
    const isNewProperty = target.id === undefined;

    function changeChoices(entries: PlanEntry[], changes: Partial<ItemChoice>) {
        const changed = { ...overrides };
        for (const { item } of entries) changed[item.id] = { ...overrides[item.id], ...changes };
        onChangeOverrides(changed);
    }

    const footer = plan && (
        <SaveFooter
            errorMessage={errorMessage}
            title={getSaveTitle(plan, isNewProperty)}
            loading={isRunning}
            onPress={() =>
                runAction(() => saveImport(writes, target, plan, suggestWinds).then(onSaved))
            }
        />
    );

    return (
        <Screen
            showBack
            scrollable={false}
            title="Check the import"
            subtitle={`Into ${target.name}`}
            footer={footer}
        >
            {plan ? (
                <PlanEditor
                    target={target}
                    plan={plan}
                    skipped={mapFile.skipped}
                    suggestWinds={suggestWinds}
                    onChange={changeChoices}
                />
            ) : (
                <Loading message="Sorting the items" />
            )}
        </Screen>
    );
}
