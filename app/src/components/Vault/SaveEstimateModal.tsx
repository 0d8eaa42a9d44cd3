import { FormProvider } from 'react-hook-form';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRecords } from '../../hooks/useRecords';
import { Button, ErrorNotice, MenuRow, ModalCard, Notice } from '../Common';
import { formatScore, SOURCE_DISPLAYS } from './buck-labels';
import { BuckIdentityFields } from './BuckIdentityFields';
import { useEstimateForm, type EstimateFormOptions } from './useEstimateForm';
import { YearField } from './YearField';

interface SaveEstimateModalProps extends EstimateFormOptions {
    onClose: () => void;
}

/** Saves an estimate and its photo to one year of a new or existing buck. */
export function SaveEstimateModal({ onClose, ...options }: SaveEstimateModalProps) {
    const { form, buckId, newBuckId, replacedEstimate, submitForm } = useEstimateForm(options);
    const { runAction, isRunning, errorMessage } = useAsyncAction();
    const bucks = [...useRecords('bucks')].sort(
        (first, second) =>
            Number(second.id === options.buckId) - Number(first.id === options.buckId) ||
            first.name.localeCompare(second.name)
    );

    return (
        <ModalCard
            title="Save to the Vault"
            onClose={onClose}
            footer={
                <>
                    {replacedEstimate && (
                        <Notice
                            message={`This replaces that year’s estimate of ${formatScore(replacedEstimate)}″.`}
                        />
                    )}
                    <ErrorNotice message={errorMessage} />
                    <Button
                        title="Save estimate"
                        loading={isRunning}
                        onPress={() => runAction(submitForm)}
                    />
                </>
            }
        >
            <YearField control={form.control} />
            <MenuRow
                icon="plus-circle"
                title="A new buck"
                selected={buckId === newBuckId}
                onPress={() => form.setValue('buckId', newBuckId)}
            />
            {buckId === newBuckId && (
                <FormProvider {...form}>
                    <BuckIdentityFields />
                </FormProvider>
            )}
            {bucks.map(({ id, name, source }) => (
                <MenuRow
                    key={id}
                    icon={SOURCE_DISPLAYS[source].icon}
                    title={name}
                    selected={id === buckId}
                    onPress={() => form.setValue('buckId', id)}
                />
            ))}
        </ModalCard>
    );
}
