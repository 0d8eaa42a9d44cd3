import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE } from '../../theme';
import {
    CAMERA_BUTTONS_HEIGHT,
    CONTROL_MARGIN,
    TOP_CONTROLS_HEIGHT,
    TYPICAL_CARD_HEIGHT,
} from './style';

/** Positions and measures the bottom card, and keeps the camera clear of it and its buttons. */
export function useCardLayout(initialCardHeight = TYPICAL_CARD_HEIGHT) {
    const [cardHeight, setCardHeight] = useState(initialCardHeight);
    const cardBottom = Math.max(CONTROL_MARGIN, useSafeAreaInsets().bottom);
    // A short window has width to spare but no height, so the camera fits beside the buttons.
    const isWindowTall = useWindowDimensions().height >= SIZE.minTallWindowHeight;

    function handleCardLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
        // A covered screen can report no size, and the camera may be fitted before it reports again.
        if (layout.height > 0) setCardHeight(layout.height);
    }

    const mapInsets = {
        padding: {
            top: TOP_CONTROLS_HEIGHT,
            right: isWindowTall ? 0 : SIZE.squareButton,
            bottom: cardBottom + cardHeight,
        },
        bottomMargin: isWindowTall ? CAMERA_BUTTONS_HEIGHT : undefined,
    };
    return { cardBottom, handleCardLayout, mapInsets };
}
