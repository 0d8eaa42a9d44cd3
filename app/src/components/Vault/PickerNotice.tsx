import { Linking } from 'react-native';
import { Notice } from '../Common';
import type { PickerProblem } from './usePhotoPicker';

const SETTINGS_ACTION = { title: 'Open settings', onPress: () => void Linking.openSettings() };

/** Explains why `usePhotoPicker` returned fewer photos. Renders nothing without a `problem`. */
export function PickerNotice({ problem }: { problem?: PickerProblem }) {
    if (!problem) return null;
    return problem.isPermissionDenied ? (
        <Notice icon="image-lock-outline" message={problem.message} action={SETTINGS_ACTION} />
    ) : (
        <Notice tone="error" message={problem.message} />
    );
}
