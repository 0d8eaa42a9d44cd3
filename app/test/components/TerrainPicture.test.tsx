import { createSquare, getDestination } from '@leeside/core/geo';
import { act, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { Circle, Image, Path, Polygon } from 'react-native-svg';
import { TerrainPicture } from '../../src/components/TerrainPicture';
import { buildProperty, PROPERTY_CENTER, PROPERTY_ID } from '../support/builders';
import { RIDGE_ANALYSIS } from '../support/map-fixtures';
import { type RenderOptions, renderWithProviders } from '../support/render';

const SIZE = { width: 300, height: 200 };
const SCOUTED = { analyses: { [PROPERTY_ID]: RIDGE_ANALYSIS } };

// Contours are traced on a timer.
jest.useFakeTimers();

async function renderPicture(
    props: Partial<ComponentProps<typeof TerrainPicture>>,
    options?: RenderOptions
) {
    await renderWithProviders(<TerrainPicture property={buildProperty()} {...props} />, options);
    const container = screen.UNSAFE_getByType(TerrainPicture).findByType(View);
    await act(async () => container.props.onLayout({ nativeEvent: { layout: SIZE } }));
    await act(() => jest.advanceTimersByTimeAsync(1));
}

describe('TerrainPicture', () => {
    it('centers the undistorted boundary before the first run', async () => {
        await renderPicture({});

        const { points } = screen.UNSAFE_getAllByType(Polygon)[0].props;
        const coordinates = points.split(/[ ,]/).map(Math.round);
        expect(coordinates).toEqual([72, 178, 228, 178, 228, 22, 72, 22]);
    });

    it('draws relief and contours once the property is scouted', async () => {
        await renderPicture({}, SCOUTED);

        expect(screen.UNSAFE_getByType(Image).props.width).toBeGreaterThan(SIZE.width);
        expect(screen.UNSAFE_getAllByType(Path).length).toBeGreaterThan(10);
    });

    it('draws no relief from a run that covered other ground', async () => {
        const boundary = createSquare(getDestination(PROPERTY_CENTER, 90, 20_000), 160);
        await renderPicture({ property: buildProperty({ boundary }) }, SCOUTED);

        expect(screen.UNSAFE_queryByType(Image)).toBeNull();
    });

    it('centers on the focus point', async () => {
        await renderPicture({ focus: getDestination(PROPERTY_CENTER, 45, 300) }, SCOUTED);

        const { cx, cy } = screen.UNSAFE_getAllByType(Circle)[0].props;
        expect([cx, cy].map(Math.round)).toEqual([150, 100]);
    });
});
