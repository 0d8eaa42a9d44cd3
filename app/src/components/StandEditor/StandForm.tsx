import { useRef } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { useStyles } from '../../theme';
import {
    Card,
    ChipGroup,
    FieldError,
    Screen,
    SquareButton,
    Typography,
    useContentStyle,
} from '../Common';
import { NameField, SaveFooter } from '../RecordForm';
import { STAND_TYPE_OPTIONS } from '../Stands/labels';
import { StandLocationMap } from './StandLocationMap';
import { createStyles } from './style';
import { type StandFormOptions, type StandFormValues, useStandForm } from './useStandForm';
import { WindCompass } from './WindCompass';
import { WindSuggestion } from './WindSuggestion';

export function StandForm(options: StandFormOptions) {
    const { property, stand } = options;
    const styles = useStyles(createStyles);
    const contentStyle = useContentStyle({ hasFooter: true });
    const { form, location, type, goodWinds, saveStand, removeStand } = useStandForm(options);
    const { errors, isSubmitting } = form.formState;
    const scrollViewRef = useRef<ScrollView>(null);
    const windsOffsetRef = useRef(0);
    // Until the stand is placed, the map fills the screen, so that a gloved finger can pick the spot.
    const isPlaced = location.field.value !== null;

    function scrollToError({ name, goodWinds: winds }: FieldErrors<StandFormValues>) {
        if (name || winds)
            scrollViewRef.current?.scrollTo({ y: name ? 0 : windsOffsetRef.current });
    }

    return (
        <Screen
            showBack
            scrollable={false}
            title={stand ? 'Edit stand' : 'New stand'}
            actions={
                stand && (
                    <SquareButton
                        variant="card"
                        icon="trash-can-outline"
                        label="Remove stand"
                        onPress={() => void removeStand(stand)}
                    />
                )
            }
            footer={
                isPlaced && (
                    <SaveFooter
                        errorMessage={errors.root?.message}
                        title="Save stand"
                        loading={isSubmitting}
                        onPress={() => void form.handleSubmit(saveStand, scrollToError)()}
                    />
                )
            }
        >
            {/* Outside the ScrollView, so that panning the map never scrolls the form. */}
            <StandLocationMap
                property={property}
                standId={stand?.id}
                location={location.field.value}
                error={location.fieldState.error?.message}
                onChange={location.field.onChange}
            />
            {isPlaced && (
                <ScrollView
                    ref={scrollViewRef}
                    style={styles.fields}
                    contentContainerStyle={contentStyle}
                    keyboardShouldPersistTaps="handled"
                >
                    <Card>
                        <NameField control={form.control} name="name" label="Name" />
                        <ChipGroup
                            label="Type"
                            options={STAND_TYPE_OPTIONS}
                            value={type.field.value}
                            onChange={type.field.onChange}
                        />
                    </Card>
                    <Card
                        title="Good winds"
                        onLayout={({ nativeEvent }) => {
                            windsOffsetRef.current = nativeEvent.layout.y;
                        }}
                    >
                        <Typography color="caption">
                            Tap each direction that the wind can blow from when you sit here.
                        </Typography>
                        <FieldError message={goodWinds.fieldState.error?.message} />
                        <WindSuggestion
                            propertyId={property.id}
                            location={location.fieldState.invalid ? null : location.field.value}
                            onAccept={goodWinds.field.onChange}
                        />
                        <WindCompass
                            value={goodWinds.field.value}
                            onChange={goodWinds.field.onChange}
                        />
                    </Card>
                </ScrollView>
            )}
        </Screen>
    );
}
