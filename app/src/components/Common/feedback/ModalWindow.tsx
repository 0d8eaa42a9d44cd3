import type { PropsWithChildren } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

/** The default is portrait only, but an iPad rotates. The app's own settings still limit a phone. */
const ORIENTATIONS: ModalProps['supportedOrientations'] = [
    'portrait',
    'portrait-upside-down',
    'landscape',
];

export interface ModalWindowProps extends PropsWithChildren {
    /** Omit it when the modal is mounted only while it is open. */
    visible?: boolean;
    title: string;
    /** Called by the Android back button too. */
    onClose: () => void;
}

/** A transparent, edge-to-edge native window, which measures its own safe area insets. */
export function ModalWindow({ visible = true, title, onClose, children }: ModalWindowProps) {
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={ORIENTATIONS}
            animationType="fade"
            aria-label={title}
            visible={visible}
            onRequestClose={() => onClose()}
        >
            <SafeAreaProvider>{children}</SafeAreaProvider>
        </Modal>
    );
}
