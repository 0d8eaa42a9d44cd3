import { useState } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import type { PickedPhoto } from '../../services/photo/photo-picker.service';
import { Button, EmptyState, Screen } from '../Common';
import { PickerNotice, usePhotoPicker } from '../Vault';
import { ModelDisclaimer } from './ModelDisclaimer';
import { PhotoScore } from './PhotoScore';
import { PhotoTips } from './PhotoTips';

export function AntlerScoreScreen({ route }: Pick<RootScreenProps<'AntlerScore'>, 'route'>) {
    const { pickPhotos, isPreparing, problem } = usePhotoPicker();
    const [photo, setPhoto] = useState<PickedPhoto>();

    function choosePhoto() {
        void pickPhotos(1).then(([pickedPhoto]) => {
            if (pickedPhoto) setPhoto(pickedPhoto);
        });
    }

    if (photo) {
        return (
            <PhotoScore
                key={photo.uri}
                photo={photo}
                buckId={route.params?.buckId}
                pickerProblem={problem}
                onChoosePhoto={choosePhoto}
            />
        );
    }
    return (
        <Screen
            title="AI score"
            showBack
            footer={
                <>
                    <PickerNotice problem={problem} />
                    <Button
                        title="Choose a photo"
                        icon="image-outline"
                        loading={isPreparing}
                        onPress={choosePhoto}
                    />
                </>
            }
        >
            <EmptyState
                icon="image-search-outline"
                title="How big is he?"
                message="Get a gross score from one photo. It’s free and works with no signal."
            />
            <PhotoTips />
            <ModelDisclaimer />
        </Screen>
    );
}
