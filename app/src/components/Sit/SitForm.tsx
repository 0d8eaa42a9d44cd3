import { getLocalDate } from '@leeside/core/time';
import { validateNotes } from '@leeside/core/validation';
import { Card, FormTextField, Screen, SquareButton, Typography } from '../Common';
import { FieldPair, SaveFooter } from '../RecordForm';
import { DateTimeField } from './DateTimeField';
import { DeerCountField } from './DeerCountField';
import { type SitFormOptions, useSitForm } from './useSitForm';

export function SitForm(options: SitFormOptions) {
    const { property, stand, sit } = options;
    const { form, nowMs, date, startTime, endTime, saveSit, deleteSit } = useSitForm(options);
    const { errors, isSubmitting } = form.formState;
    const { timeZone } = property;

    return (
        <Screen
            showBack
            title={sit ? 'Edit sit' : 'Log a sit'}
            subtitle={stand.name}
            actions={
                sit && (
                    <SquareButton
                        variant="card"
                        icon="trash-can-outline"
                        label="Delete sit"
                        onPress={() => void deleteSit(sit)}
                    />
                )
            }
            footer={
                <SaveFooter
                    errorMessage={errors.root?.message}
                    title="Save sit"
                    loading={isSubmitting}
                    onPress={() => void form.handleSubmit(saveSit)()}
                />
            }
        >
            <Card>
                <DateTimeField
                    label="Date"
                    mode="date"
                    timeZone={timeZone}
                    maxDate={getLocalDate(nowMs, timeZone)}
                    value={date.field.value}
                    onChange={date.field.onChange}
                />
                <FieldPair>
                    <DateTimeField
                        label="Start"
                        mode="time"
                        timeZone={timeZone}
                        value={startTime.field.value}
                        error={startTime.fieldState.error?.message}
                        onChange={startTime.field.onChange}
                    />
                    <DateTimeField
                        label="End"
                        mode="time"
                        timeZone={timeZone}
                        value={endTime.field.value}
                        error={endTime.fieldState.error?.message}
                        onChange={endTime.field.onChange}
                    />
                </FieldPair>
                <Typography variant="caption">Times are local to {property.name}.</Typography>
            </Card>
            <Card>
                <DeerCountField control={form.control} />
                <FormTextField
                    multiline
                    control={form.control}
                    name="notes"
                    rules={{ validate: validateNotes }}
                    label="Notes"
                    placeholder="What you saw, and where it came from"
                />
            </Card>
        </Screen>
    );
}
