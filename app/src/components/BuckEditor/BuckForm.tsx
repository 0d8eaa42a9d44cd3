import { formatCount } from '@leeside/core/units';
import { FormProvider } from 'react-hook-form';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Button, Card, Screen, SquareButton, Typography } from '../Common';
import { SaveFooter } from '../RecordForm';
import { BuckIdentityFields, PickedPhotoGroups, PickerNotice, usePhotoPicker } from '../Vault';
import { useBuckForm, type BuckFormOptions } from './useBuckForm';

export function BuckForm(options: BuckFormOptions) {
    const { buck, initialPhotos } = options;
    const { form, photos, setPhotos, savedPhotoCount, submitForm, deleteBuck } =
        useBuckForm(options);
    const { pickPhotos, isPreparing, problem } = usePhotoPicker();
    const { runAction, errorMessage } = useAsyncAction();
    const isPhotosOnly = initialPhotos !== undefined;
    const editorTitle = buck ? 'Edit buck' : 'Add buck';

    async function addPhotos() {
        const pickedPhotos = await pickPhotos();
        setPhotos((earlierPhotos) => [...earlierPhotos, ...pickedPhotos]);
    }

    return (
        <Screen
            showBack
            title={isPhotosOnly ? 'Add photos' : editorTitle}
            subtitle={buck?.name}
            actions={
                buck &&
                !isPhotosOnly && (
                    <SquareButton
                        variant="card"
                        icon="trash-can-outline"
                        label="Delete buck"
                        onPress={() => runAction(() => deleteBuck(buck))}
                    />
                )
            }
            footer={
                <SaveFooter
                    errorMessage={errorMessage}
                    title={isPhotosOnly ? 'Save photos' : 'Save buck'}
                    disabled={isPreparing}
                    loading={form.formState.isSubmitting}
                    onPress={() => runAction(submitForm)}
                />
            }
        >
            {!isPhotosOnly && (
                <Card>
                    <FormProvider {...form}>
                        <BuckIdentityFields />
                    </FormProvider>
                </Card>
            )}
            <Card title={savedPhotoCount > 0 ? 'New photos' : 'Photos'}>
                {photos.length === 0 && (
                    <Typography color="caption">
                        {savedPhotoCount > 0
                            ? `He has ${formatCount(savedPhotoCount, 'photo')}. To move or delete one, open it from his timeline.`
                            : 'Each photo is filed under the year it was taken. You can change the year before you save.'}
                    </Typography>
                )}
                <PickedPhotoGroups photos={photos} onChange={setPhotos} />
                <PickerNotice problem={problem} />
                <Button
                    variant="secondary"
                    icon="image-plus"
                    title="Choose photos"
                    loading={isPreparing}
                    onPress={() => void addPhotos()}
                />
            </Card>
        </Screen>
    );
}
