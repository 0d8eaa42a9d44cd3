import { useRef } from 'react';
import type { ViewProps } from 'react-native';

/** A touch that moves less than this many points is a tap. */
const TOUCH_SLOP = 8;

/**
 * Returns responder props that report the x coordinate, within the view, of a tap or a horizontal
 * drag. A vertical drag is left to the enclosing ScrollView. The view needs `pointerEvents` set to
 * `box-only`, because `locationX` is relative to the touched child.
 */
export function useHorizontalScrub(onScrub: (x: number) => void): ViewProps {
    const gesture = useRef({ viewLeft: 0, startX: 0, startY: 0, isScrubbing: false });
    return {
        onStartShouldSetResponder: () => true,
        onResponderTerminationRequest: () => !gesture.current.isScrubbing,
        onResponderGrant: ({ nativeEvent: { pageX, pageY, locationX } }) => {
            const viewLeft = pageX - locationX;
            gesture.current = { viewLeft, startX: pageX, startY: pageY, isScrubbing: false };
        },
        onResponderMove: ({ nativeEvent: { pageX, pageY } }) => {
            const { viewLeft, startX, startY } = gesture.current;
            gesture.current.isScrubbing ||=
                Math.abs(pageX - startX) > Math.max(TOUCH_SLOP, Math.abs(pageY - startY));
            if (gesture.current.isScrubbing) onScrub(pageX - viewLeft);
        },
        onResponderRelease: ({ nativeEvent: { pageX, pageY } }) => {
            const { viewLeft, startY, isScrubbing } = gesture.current;
            if (isScrubbing || Math.abs(pageY - startY) <= TOUCH_SLOP) onScrub(pageX - viewLeft);
        },
    };
}
