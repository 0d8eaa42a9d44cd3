import { renderHook } from '@testing-library/react-native';
import { useCardClearance } from '../../src/components/MapTab/usePropertyCamera';

const BOUNDS = { west: -90.83, south: 43.5, east: -90.81, north: 43.52 };

function renderClearance({ isPropertyFramed = true, hasSelection = false } = {}) {
    const fitBounds = jest.fn();
    const mapRef = { current: { fitBounds, flyTo: jest.fn() } };
    const camera = { mapRef, bounds: BOUNDS, isPropertyFramed };
    const { rerender } = renderHook(
        (coveredHeight: number) => useCardClearance(camera, coveredHeight, hasSelection),
        { initialProps: 150 }
    );
    return { fitBounds, setCoveredHeight: rerender };
}

test('fits the property again when the card grows over it', () => {
    const { fitBounds, setCoveredHeight } = renderClearance();
    setCoveredHeight(200);
    expect(fitBounds).toHaveBeenCalledWith(BOUNDS, 0);
});

test('keeps the camera still for growth that its margin absorbs', () => {
    const { fitBounds, setCoveredHeight } = renderClearance();
    setCoveredHeight(155);
    expect(fitBounds).not.toHaveBeenCalled();
});

test('keeps the camera still when the card returns to a fitted height', () => {
    const { fitBounds, setCoveredHeight } = renderClearance();
    setCoveredHeight(100);
    setCoveredHeight(150);
    expect(fitBounds).not.toHaveBeenCalled();
});

test.each([
    ['the user has moved away from the whole property', { isPropertyFramed: false }],
    ['a shape is selected', { hasSelection: true }],
])('keeps the camera still when %s', (_condition, options) => {
    const { fitBounds, setCoveredHeight } = renderClearance(options);
    setCoveredHeight(200);
    expect(fitBounds).not.toHaveBeenCalled();
});
