import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { RootNavigation } from '../../navigation/routes';
import { notifier } from '../../services/reminders/notifier';

/** Opens the stand of a tapped reminder. Call it from the first signed-in screen. */
export function useReminderTaps(): void {
    const navigation = useNavigation<RootNavigation>();
    useEffect(
        () => notifier.subscribeToTaps((standId) => navigation.push('StandDetail', { standId })),
        [navigation]
    );
}
