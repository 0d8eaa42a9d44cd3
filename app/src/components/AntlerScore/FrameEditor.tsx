import { clampFrame, getFrameSideLimits, type Frame, type Size } from '@leeside/core/antler';
import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import type { PickedPhoto } from '../../services/photo/photo-picker.service';
import { useStyles } from '../../theme';
import { Button, ModalWindow, Screen, SquareButton, Typography } from '../Common';
import { FramedPhoto } from './FramedPhoto';
import { createStyles } from './style';

const TITLE = 'Frame him';
const RESIZE_FACTOR = 1.2;

interface FrameEditorProps {
    photo: PickedPhoto;
    initialFrame?: Frame;
    onSubmit: (frame: Frame) => void;
    onClose: () => void;
}

function createCenteredFrame({ width, height }: Size): Frame {
    return { centerX: width / 2, centerY: height / 2, side: Math.min(width, height) / 2 };
}

/** Fills the window and never scrolls, so that no scroll view competes for the drag. */
export function FrameEditor({ photo, initialFrame, onSubmit, onClose }: FrameEditorProps) {
    const styles = useStyles(createStyles);
    const [frame, setFrame] = useState(initialFrame ?? createCenteredFrame(photo));
    const [canvas, setCanvas] = useState<Size>(photo);
    const sideLimits = getFrameSideLimits(photo);

    function moveFrame({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
        const scale = Math.min(canvas.width / photo.width, canvas.height / photo.height);
        const centerX = photo.width / 2 + (locationX - canvas.width / 2) / scale;
        const centerY = photo.height / 2 + (locationY - canvas.height / 2) / scale;
        setFrame(clampFrame({ ...frame, centerX, centerY }, photo));
    }

    function resizeFrame(factor: number) {
        setFrame(clampFrame({ ...frame, side: frame.side * factor }, photo));
    }

    const footer = (
        <>
            <View style={styles.row}>
                <SquareButton
                    icon="minus"
                    label="Smaller frame"
                    disabled={frame.side <= sideLimits.min}
                    onPress={() => resizeFrame(1 / RESIZE_FACTOR)}
                />
                <Typography variant="caption" align="center" style={styles.fill}>
                    Tap or drag to move it. Fit it around the head and the whole rack.
                </Typography>
                <SquareButton
                    icon="plus"
                    label="Larger frame"
                    disabled={frame.side >= sideLimits.max}
                    onPress={() => resizeFrame(RESIZE_FACTOR)}
                />
            </View>
            <Button title="Score this frame" onPress={() => onSubmit(frame)} />
        </>
    );

    return (
        <ModalWindow title={TITLE} onClose={onClose}>
            <Screen
                title={TITLE}
                scrollable={false}
                actions={
                    <SquareButton variant="link" icon="close" label="Close" onPress={onClose} />
                }
                footer={footer}
            >
                <View
                    testID="frame-canvas"
                    style={styles.frameCanvas}
                    onLayout={({ nativeEvent }) => setCanvas(nativeEvent.layout)}
                    onStartShouldSetResponder={() => true}
                    onResponderGrant={moveFrame}
                    onResponderMove={moveFrame}
                >
                    <FramedPhoto photo={photo} frame={frame} />
                </View>
            </Screen>
        </ModalWindow>
    );
}
