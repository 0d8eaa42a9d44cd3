import type { IOSNativeProps } from '@react-native-community/datetimepicker';
import { View } from 'react-native';

// Replaces @react-native-community/datetimepicker, which requires its native module on import.

export const DateTimePickerAndroid = { open: jest.fn() };

export default function DateTimePicker(props: IOSNativeProps) {
    return <View testID="date-time-picker" {...props} />;
}
