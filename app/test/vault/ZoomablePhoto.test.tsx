import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../src/components/Common';
import { ZoomablePhoto } from '../../src/components/PhotoViewer/ZoomablePhoto';
import { renderWithProviders } from '../support/render';
import { pressButton } from '../support/render-app';

const VIEWPORT = { width: 400, height: 800 };

function Viewer() {
    const [isZoomed, setIsZoomed] = useState(false);
    return (
        <>
            <ZoomablePhoto
                photoId="photo"
                viewport={VIEWPORT}
                isZoomed={isZoomed}
                onZoomChange={setIsZoomed}
            />
            <Button
                title={isZoomed ? 'Zoom out' : 'Zoom in'}
                onPress={() => setIsZoomed(!isZoomed)}
            />
        </>
    );
}

/** Moves one touch for each x coordinate along the viewport's horizontal center line. */
function moveTouches(startXs: number[], endXs: number[]): void {
    const getHandlers = () => screen.getByTestId('photo-viewport').props;
    const buildEvent = (xs: number[]) => ({
        nativeEvent: { touches: xs.map((pageX) => ({ pageX, pageY: VIEWPORT.height / 2 })) },
    });
    if (!getHandlers().onStartShouldSetResponder(buildEvent(startXs))) return;
    act(() => void getHandlers().onResponderGrant());
    act(() => getHandlers().onResponderStart());
    act(() => getHandlers().onResponderMove(buildEvent(startXs)));
    act(() => getHandlers().onResponderMove(buildEvent(endXs)));
    act(() => getHandlers().onResponderRelease());
}

function getTransform(): Record<string, number> {
    const { style } = screen.UNSAFE_getByProps({ contentFit: 'contain' }).props;
    return Object.assign({}, ...StyleSheet.flatten(style).transform);
}

beforeEach(() => renderWithProviders(<Viewer />));

test('a pinch scales the photo about the midpoint of the touches', () => {
    moveTouches([250, 350], [200, 400]);

    expect(getTransform()).toMatchObject({ scale: 2, translateX: -100 });
});

test('a pinch back to the fitted size ends the zoom', async () => {
    await pressButton('Zoom in');
    moveTouches([0, 400], [190, 210]);

    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

test('a drag stops at the edge of a zoomed photo', async () => {
    await pressButton('Zoom in');
    moveTouches([0], [300]);
    moveTouches([0], [300]);

    expect(getTransform()).toMatchObject({ scale: 3, translateX: 400 });
});

test('zooming out discards the pinch', async () => {
    moveTouches([250, 350], [200, 400]);
    await pressButton('Zoom out');

    expect(getTransform()).toEqual({ scale: 1, translateX: 0, translateY: 0 });
});
