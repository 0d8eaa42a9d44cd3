import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` aloud when it appears. VoiceOver and TalkBack ignore a new `alert` role. */
export function useAnnouncement(message: string | undefined): void {
    useEffect(() => {
        if (message) AccessibilityInfo.announceForAccessibility(message);
    }, [message]);
}
