import { MIN_TINE_LENGTH } from '@leeside/core/antler';
import { MAX_TINE_COUNT } from '@leeside/core/validation';
import { formatMeasure, MEASURE_UNIT_LABELS } from '@leeside/core/vault';
import { FormProvider, useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePreferences } from '../../hooks/usePreferences';
import { useStyles } from '../../theme';
import {
    Button,
    Card,
    ErrorNotice,
    InlineAction,
    Screen,
    SquareButton,
    Typography,
} from '../Common';
import { YearField } from '../Vault';
import { LiveGrossScore, LiveScoreParts } from './LiveScore';
import { MeasureField, MeasurePair } from './MeasureFields';
import { createStyles } from './style';
import { CIRCUMFERENCE_INDEXES } from './tape-form-values';
import { useTapeForm, type TapeFormOptions } from './useTapeForm';

const NOTATION_HINTS = {
    imperial: 'Write inches as 22 3/8, 22-3/8 or 22.375.',
    metric: 'Write centimeters as 56.8.',
};

export function TapeForm(options: TapeFormOptions) {
    const { buck, tapedYear } = options;
    const styles = useStyles(createStyles);
    const { units } = usePreferences();
    const { form, submitForm, deleteSheet } = useTapeForm(options);
    const tines = useFieldArray({ control: form.control, name: 'tines' });
    const { runAction, errorMessage } = useAsyncAction();
    const minTineText = `${formatMeasure(MIN_TINE_LENGTH, units)} ${MEASURE_UNIT_LABELS[units]}`;

    return (
        <FormProvider {...form}>
            <Screen
                showBack
                title="Tape sheet"
                subtitle={buck.name}
                actions={
                    tapedYear && (
                        <SquareButton
                            variant="card"
                            icon="trash-can-outline"
                            label="Delete tape sheet"
                            onPress={() => runAction(() => deleteSheet(tapedYear))}
                        />
                    )
                }
                footer={
                    <>
                        <ErrorNotice message={errorMessage} />
                        <View style={styles.footerRow}>
                            <LiveGrossScore />
                            <Button
                                title="Save sheet"
                                loading={form.formState.isSubmitting}
                                onPress={() => runAction(submitForm)}
                                style={styles.fill}
                            />
                        </View>
                    </>
                }
            >
                <Card>
                    <YearField control={form.control} />
                </Card>
                <Card title="Spread and beams">
                    <Typography color="caption">
                        Take the spread at its widest between the beams, and each beam along its
                        outer curve. {NOTATION_HINTS[units]}
                    </Typography>
                    <MeasureField name="spread" label="Inside spread" kind="spread" />
                    <MeasurePair name="beams" label="beam" kind="beam" />
                </Card>
                <Card title="Tines">
                    <Typography color="caption">
                        From the top of the beam to the tip. G1 is the brow tine. Leave a missing
                        tine blank; one under {minTineText} doesn’t count.
                    </Typography>
                    {tines.fields.map(({ id }, index) => (
                        <MeasurePair
                            key={id}
                            name={`tines.${index}`}
                            label={`G${index + 1}`}
                            kind="tine"
                        />
                    ))}
                    {tines.fields.length < MAX_TINE_COUNT && (
                        <InlineAction
                            icon="plus-circle"
                            title="Add a tine"
                            onPress={() => tines.append({ left: '', right: '' })}
                        />
                    )}
                </Card>
                <Card title="Mass">
                    <Typography color="caption">
                        Around the beam at its thinnest: H1 between the burr and G1, H2 between G1
                        and G2, and so on. With no G4, take H4 halfway from G3 to the tip.
                    </Typography>
                    {CIRCUMFERENCE_INDEXES.map((index) => (
                        <MeasurePair
                            key={index}
                            name={`circumferences.${index}`}
                            label={`H${index + 1}`}
                            kind="circumference"
                        />
                    ))}
                </Card>
                <LiveScoreParts />
            </Screen>
        </FormProvider>
    );
}
