import type { PropsWithChildren } from 'react';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../components/Common';

interface TabButtonProps extends PropsWithChildren {
    label: string;
    isSelected: boolean;
    onPress: () => void;
    style: StyleProp<ViewStyle>;
}

export function TabButton({ label, isSelected, ...props }: TabButtonProps) {
    return (
        <Touchable
            // iOS has no trait for the `tab` role, so VoiceOver would read it as plain text.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            aria-label={label}
            aria-selected={isSelected}
            {...props}
        />
    );
}
