import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStyles } from '../../../theme';
import { CompactText } from '../content/CompactText';
import { Typography } from '../content/Typography';
import { SquareButton } from '../controls/SquareButton';
import { KeyboardAvoider } from '../layout/KeyboardAvoider';
import { ModalWindow, type ModalWindowProps } from './ModalWindow';
import { createStyles } from './style';

export interface ModalFrameProps extends ModalWindowProps {
    /** Stays visible below the content, which scrolls. */
    footer?: ReactNode;
}

export function ModalFrame({ visible, title, onClose, footer, children }: ModalFrameProps) {
    const styles = useStyles(createStyles);
    return (
        <ModalWindow visible={visible} title={title} onClose={onClose}>
            <KeyboardAvoider hasBottomInset style={styles.scrim}>
                <SafeAreaView style={styles.modalArea}>
                    <Pressable
                        aria-hidden
                        tabIndex={-1}
                        onPress={() => onClose()}
                        style={StyleSheet.absoluteFill}
                    />
                    <View onAccessibilityEscape={onClose} style={styles.modalCard}>
                        <View style={styles.modalHeader}>
                            <View style={styles.modalTitle}>
                                <CompactText>
                                    <Typography variant="modalTitle" numberOfLines={3}>
                                        {title}
                                    </Typography>
                                </CompactText>
                            </View>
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
                        {footer ? (
                            <View style={styles.modalFooter}>
                                <CompactText>{footer}</CompactText>
                            </View>
                        ) : null}
                    </View>
                </SafeAreaView>
            </KeyboardAvoider>
        </ModalWindow>
    );
}
