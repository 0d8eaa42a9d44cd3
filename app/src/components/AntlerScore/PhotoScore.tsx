import {
    createEstimate,
    isReadable,
    refineReading,
    type Frame,
    type TraitAnswers,
} from '@leeside/core/antler';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import type { RootNavigation } from '../../navigation/routes';
import type { PickedPhoto } from '../../services/photo/photo-picker.service';
import { useStyles } from '../../theme';
import { Button, Card, InlineAction, Meter, Notice, Screen, Typography } from '../Common';
import { PickerNotice, SaveEstimateModal, type PickerProblem } from '../Vault';
import { EstimateCard } from './EstimateCard';
import { FramedPhoto } from './FramedPhoto';
import { FrameEditor } from './FrameEditor';
import { ModelDisclaimer } from './ModelDisclaimer';
import { PhotoTips } from './PhotoTips';
import { RefinementCard } from './RefinementCard';
import { createStyles } from './style';
import { usePhotoAnalysis } from './usePhotoAnalysis';

/** A taller photo is letterboxed, so that the estimate stays on the first screen. */
const MIN_ASPECT_RATIO = 4 / 3;

interface PhotoScoreProps {
    photo: PickedPhoto;
    buckId?: string;
    pickerProblem?: PickerProblem;
    onChoosePhoto: () => void;
}

export function PhotoScore({ photo, buckId, pickerProblem, onChoosePhoto }: PhotoScoreProps) {
    const styles = useStyles(createStyles);
    const navigation = useNavigation<RootNavigation>();
    const { state, userFrame, analyzeFrame } = usePhotoAnalysis(photo);
    const [answers, setAnswers] = useState<TraitAnswers>({});
    const [openModal, setOpenModal] = useState<'frame' | 'save'>();
    const closeModal = () => setOpenModal(undefined);

    const analysis =
        state.status === 'done' && isReadable(state.analysis.reading) ? state.analysis : undefined;
    const estimate = analysis && createEstimate(refineReading(analysis.reading, answers));
    const frame = analysis?.frame ?? userFrame;

    function submitFrame(newFrame: Frame) {
        closeModal();
        // The new frame may hold another buck.
        setAnswers({});
        analyzeFrame(newFrame);
    }

    const footer = estimate ? (
        <>
            {Object.keys(answers).length > 0 && (
                <Typography variant="label" align="center">
                    Refined to {estimate.score}″, likely {estimate.low}–{estimate.high}″
                </Typography>
            )}
            <Button title="Save to a buck" onPress={() => setOpenModal('save')} />
        </>
    ) : (
        <Button
            title="Choose another photo"
            variant={state.status === 'running' ? 'secondary' : 'primary'}
            onPress={onChoosePhoto}
        />
    );

    return (
        <Screen title="AI score" showBack footer={footer}>
            <PickerNotice problem={pickerProblem} />
            <View
                style={[
                    styles.photoCard,
                    { aspectRatio: Math.max(photo.width / photo.height, MIN_ASPECT_RATIO) },
                ]}
            >
                <FramedPhoto photo={photo} frame={frame} />
            </View>
            {state.status === 'running' && (
                <Card title="Sizing up the rack…">
                    <Meter label="Scoring the photo" value={state.progress * 100} />
                    <Typography variant="caption">
                        This runs on your phone and needs no signal.
                    </Typography>
                </Card>
            )}
            {state.status === 'failed' && (
                <Notice
                    tone="error"
                    message="Couldn’t read this photo. Choose it again, or try another."
                />
            )}
            {state.status === 'done' && (
                <View style={[styles.spacedRow, styles.photoActions]}>
                    <InlineAction
                        icon="crop"
                        title="Adjust frame"
                        onPress={() => setOpenModal('frame')}
                    />
                    {estimate && (
                        <InlineAction
                            icon="image-outline"
                            title="New photo"
                            onPress={onChoosePhoto}
                        />
                    )}
                </View>
            )}
            {state.status === 'done' && !estimate && (
                <>
                    <Notice
                        tone="error"
                        icon="image-off-outline"
                        message="Photo unclear — try a side profile"
                    />
                    <PhotoTips />
                </>
            )}
            {estimate && (
                <>
                    <EstimateCard estimate={estimate} />
                    <ModelDisclaimer />
                    <RefinementCard answers={answers} onChange={setAnswers} />
                </>
            )}
            {openModal === 'frame' && (
                <FrameEditor
                    photo={photo}
                    initialFrame={frame}
                    onSubmit={submitFrame}
                    onClose={closeModal}
                />
            )}
            {openModal === 'save' && estimate && (
                <SaveEstimateModal
                    photo={photo}
                    buckId={buckId}
                    estimate={{
                        estScore: estimate.score,
                        estLow: estimate.low,
                        estHigh: estimate.high,
                        confidence: estimate.confidence,
                    }}
                    onClose={closeModal}
                    onSaved={(destination) => {
                        closeModal();
                        navigation.popTo('BuckDetail', destination);
                    }}
                />
            )}
        </Screen>
    );
}
