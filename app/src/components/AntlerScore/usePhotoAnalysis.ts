import type { Frame } from '@leeside/core/antler';
import { analyzePhoto, type PhotoAnalysis } from '@leeside/core/antler/model';
import { useEffect, useState } from 'react';
import type { PickedPhoto } from '../../services/photo/photo-picker.service';
import { createPhotoSource } from '../../services/photo/photo-source';

type AnalysisState =
    | { status: 'running'; progress: number }
    | { status: 'done'; analysis: PhotoAnalysis }
    | { status: 'failed' };

const INITIAL_STATE: AnalysisState = { status: 'running', progress: 0 };

/** Runs the model on `photo`, letting the screen draw between slices. Unmounting cancels it. */
export function usePhotoAnalysis(photo: PickedPhoto) {
    const [userFrame, setUserFrame] = useState<Frame>();
    const [state, setState] = useState<AnalysisState>(INITIAL_STATE);

    useEffect(() => {
        let isCanceled = false;
        async function onProgress(progress: number) {
            if (isCanceled) throw new Error('The analysis was canceled.');
            setState({ status: 'running', progress });
            await new Promise((resolve) => setTimeout(resolve));
        }
        function finishAnalysis(finalState: AnalysisState) {
            if (!isCanceled) setState(finalState);
        }
        analyzePhoto(createPhotoSource(photo), { frame: userFrame, onProgress }).then(
            (analysis) => finishAnalysis({ status: 'done', analysis }),
            () => finishAnalysis({ status: 'failed' })
        );
        return () => {
            isCanceled = true;
        };
    }, [photo, userFrame]);

    function analyzeFrame(frame: Frame) {
        setState(INITIAL_STATE);
        // A copy restarts the effect even if the frame is unchanged.
        setUserFrame({ ...frame });
    }

    return { state, userFrame, analyzeFrame };
}
