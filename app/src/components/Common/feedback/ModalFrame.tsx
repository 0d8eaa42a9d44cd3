import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useStyles } from '../../../theme';
import { Typography } from '../content/Typography';
import { SquareButton } from '../controls/SquareButton';
import { KeyboardAvoider } from '../layout/KeyboardAvoider';
import { createStyles } from './style';

export interface ModalFrameProps extends PropsWithChildren {
    /** Omit it when the modal is mounted only while it is open. */
    visible?: boolean;
    title: string;
    /** Called by the close button, a tap on the scrim and the Android back button. */
    onClose: () => void;
    /** Stays visible below the content, which scrolls. */
    footer?: ReactNode;
}

export function ModalFrame({ visible = true, title, onClose, footer, children }: ModalFrameProps) {
    const styles = useStyles(createStyles);
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            aria-label={title}
            visible={visible}
            onRequestClose={() => onClose()}
        >
            {/* A modal is a separate native window, so it measures its own insets. */}
            <SafeAreaProvider>
                <KeyboardAvoider>
                    <SafeAreaView style={styles.modalWindow}>
                        <Pressable
                            aria-hidden
                            tabIndex={-1}
                            onPress={() => onClose()}
                            style={styles.scrim}
                        />
                        <View onAccessibilityEscape={onClose} style={styles.modalCard}>
                            <View style={styles.modalHeader}>
                                <Typography variant="modalTitle" style={styles.modalTitle}>
                                    {title}
                                </Typography>
                                <SquareButton
                                    variant="link"
                                    icon="close"
                                    label="Close"
                                    onPress={onClose}
                                />
                            </View>
                            <ScrollView
                                // Lets a keyboard scroll content that has no control in it.
                                tabIndex={0}
                                contentContainerStyle={styles.modalContent}
                                keyboardShouldPersistTaps="handled"
                            >
                                {children}
                            </ScrollView>
                            {footer ? <View style={styles.modalFooter}>{footer}</View> : null}
                        </View>
                    </SafeAreaView>
                </KeyboardAvoider>
            </SafeAreaProvider>
        </Modal>
    );
}
