import {
    findCellIndex,
    getBearing,
    getBearingDifference,
    getDestination,
    toLatLon,
} from '@leeside/core/geo';
import type { Position } from '@leeside/core/model';
import { chooseBandMinimums, encodePng, renderScores } from '@leeside/core/raster';
import { findWeatherHour } from '@leeside/core/score';
import {
    explainCell,
    getHourConditions,
    getLocalWind,
    type ModelId,
    scoreLayer,
    suggestStands,
    traceScentPlume,
} from '@leeside/core/terrain';
import { floorToHour, HOUR_MS } from '@leeside/core/time';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { createHash } from 'node:crypto';
import { createFlowMarks } from '../../src/components/MapTab/layers/flow-marks';
import { MAP_COLORS } from '../../src/theme/map-colors';
import {
    buildForecast,
    buildStand,
    NOW_MS,
    PROPERTY_CENTER,
    PROPERTY_ID,
} from '../support/builders';
import {
    PROPERTY_VIEWPORT,
    renderMapTab,
    renderScoutedMapTab,
    RIDGE_ANALYSIS as analysis,
} from '../support/map-fixtures';
import {
    listDrawnGeometries,
    loadMap,
    longPressMap,
    pressMarker,
} from '../support/maplibre-actions';
import { pressButton } from '../support/render-app';

// Stand sites are found on a timer, which would otherwise fire outside `act`.
jest.useFakeTimers();

function getConditions(timeMs = NOW_MS, forecast = buildForecast()) {
    return getHourConditions(floorToHour(timeMs), findWeatherHour(forecast, timeMs));
}

function selectLayer(name: RegExp) {
    fireEvent.press(screen.getByRole('button', { name: 'Layers' }));
    fireEvent.press(screen.getByRole('radio', { name }));
}

describe('the score layer', () => {
    const hashBytes = (bytes: Uint8Array) => createHash('sha1').update(bytes).digest('hex');

    function hashDrawnLayer() {
        const [, scoreSource] = screen.getAllByTestId('map-image-source');
        return hashBytes(new File(scoreSource.props.url).bytesSync());
    }

    function hashLayer(modelId: ModelId, conditions = getConditions()) {
        const scores = scoreLayer(analysis, modelId, conditions);
        const bandMinimums = chooseBandMinimums(scores, analysis.layers.insideBoundary);
        return hashBytes(encodePng(renderScores(scores, analysis.spec, bandMinimums, 'light')));
    }

    it('draws the selected model', async () => {
        await renderScoutedMapTab();
        expect(hashDrawnLayer()).toBe(hashLayer('standPlacement'));

        selectLayer(/Deer Bedding/);

        expect(hashDrawnLayer()).toBe(hashLayer('bedding'));
    });

    it('is scored again for the wind of another hour', async () => {
        const forecast = buildForecast({}, (hourMs) =>
            hourMs > NOW_MS ? { windFromDeg: 90 } : {}
        );
        await renderScoutedMapTab({}, { forecasts: { [PROPERTY_ID]: forecast } });
        const initialHash = hashDrawnLayer();

        fireEvent.press(screen.getByRole('button', { name: 'Next hour' }));

        const conditions = getConditions(NOW_MS + HOUR_MS, forecast);
        expect(hashDrawnLayer()).toBe(hashLayer('standPlacement', conditions));
        expect(hashDrawnLayer()).not.toBe(initialHash);
    });
});

describe('overlays', () => {
    it('draws the corridors with Deer Movement', async () => {
        await renderScoutedMapTab();

        selectLayer(/Deer Movement/);

        expect(listDrawnGeometries(MAP_COLORS.corridor)).toContainEqual({
            type: 'LineString',
            coordinates: analysis.corridors[0].path,
        });
    });

    it('adds air flow to any layer', async () => {
        await renderScoutedMapTab();
        await loadMap(PROPERTY_VIEWPORT);

        fireEvent.press(screen.getByRole('button', { name: 'Layers' }));
        fireEvent.press(screen.getByRole('checkbox', { name: 'Air flow' }));

        expect(listDrawnGeometries(MAP_COLORS.flow)).toContainEqual(
            createFlowMarks(analysis, getConditions(), PROPERTY_VIEWPORT)
        );
    });

    it("draws each stand's local scent plume", async () => {
        await renderScoutedMapTab();

        expect(listDrawnGeometries(MAP_COLORS.scentPlume)).toEqual([
            traceScentPlume(analysis, getConditions(), PROPERTY_CENTER)?.polygon,
        ]);
    });

    it('names the corridor that scent reaches', async () => {
        const { path, name } = analysis.corridors[0];
        const upwind = getDestination(toLatLon(path[Math.floor(path.length / 2)]), 315, 45);
        await renderScoutedMapTab({ stands: [buildStand(upwind)] });

        fireEvent.press(screen.getByText(/Scent from Oak Saddle reaches/));

        expect(screen.getByText(new RegExp(`Reaches ${name} at \\d+ yd`))).toBeOnTheScreen();
    });
});

describe('flow marks', () => {
    const conditions = { ...getConditions(), windFromDeg: 270, windMph: 18 };
    const lines = createFlowMarks(analysis, conditions, PROPERTY_VIEWPORT)
        .coordinates as Position[][];

    function getWindAt(position: Position) {
        return getLocalWind(
            analysis,
            conditions,
            findCellIndex(analysis.spec, toLatLon(position))!
        )!;
    }

    it('points each arrow with the local wind', () => {
        const shafts = lines.filter((line) => line.length === 2);
        expect(shafts.length).toBeGreaterThan(20);
        for (const [tail, tip] of shafts) {
            const wind = getWindAt([(tail[0] + tip[0]) / 2, (tail[1] + tip[1]) / 2]);
            const upwindDeg = getBearing(toLatLon(tip), toLatLon(tail));
            expect(getBearingDifference(upwindDeg, wind.fromDeg)).toBeLessThan(0.1);
        }
    });

    it('draws a spiral where the air swirls', () => {
        const spirals = lines.filter((line) => line.length > 3);
        expect(spirals.length).toBeGreaterThan(0);
        expect(spirals.every(([center]) => getWindAt(center).isSwirling)).toBe(true);
    });
});

describe('suggested sites', () => {
    const [{ location, name, reason, goodWinds }, secondSite] = suggestStands(analysis);

    it('gives the reason, then opens the Stand editor filled in', async () => {
        const { navigationActions } = await renderScoutedMapTab({ stands: [] });
        await screen.findByLabelText(`Suggested site: ${name}`);

        pressMarker(`Suggested site: ${name}`);
        expect(screen.getByText(reason)).toBeOnTheScreen();
        await pressButton('Place a stand here');

        const initialValues = { ...location, name, goodWinds };
        expect(navigationActions).toMatchObject([
            { payload: { name: 'StandEditor', params: { initialValues } } },
        ]);
    });

    it('omits a site that already has a stand', async () => {
        await renderScoutedMapTab({ stands: [buildStand(location)] });
        await screen.findByLabelText(`Suggested site: ${secondSite.name}`);

        expect(screen.queryByLabelText(`Suggested site: ${name}`)).toBeNull();
    });
});

describe('the cell explanation', () => {
    it('shows the score and every factor of the pressed cell', async () => {
        await renderScoutedMapTab();
        selectLayer(/Mature Buck Bedding/);

        longPressMap(PROPERTY_CENTER);

        const cellIndex = findCellIndex(analysis.spec, PROPERTY_CENTER)!;
        const expected = explainCell(
            analysis,
            'buckBedding',
            getConditions(),
            cellIndex,
            'imperial'
        );
        expect(screen.getByLabelText(`Score ${expected.score} of 100`)).toBeOnTheScreen();
        for (const { label, points, sentence, value } of expected.factors) {
            const row = within(screen.getAllByLabelText(label)[0]);
            expect(row.getByText(`+${points}`)).toBeOnTheScreen();
            expect(row.getByText(sentence)).toBeOnTheScreen();
            expect(row.getByRole('progressbar')).toHaveAccessibilityValue({
                now: Math.round(value),
            });
        }
    });

    it('places a stand at the pressed point', async () => {
        const { navigationActions } = await renderScoutedMapTab();

        longPressMap(PROPERTY_CENTER);
        await pressButton('Place a stand here');

        expect(navigationActions).toMatchObject([
            { payload: { name: 'StandEditor', params: { initialValues: PROPERTY_CENTER } } },
        ]);
    });

    it('explains a cell outside the boundary without offering a stand', async () => {
        await renderScoutedMapTab();

        longPressMap(getDestination(PROPERTY_CENTER, 0, 600));

        expect(screen.getByLabelText(/^Score \d+ of 100$/)).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: 'Place a stand here' })).toBeNull();
    });

    it('says when the point is beyond the grid', async () => {
        await renderScoutedMapTab();

        longPressMap(getDestination(PROPERTY_CENTER, 0, 5000));

        expect(screen.getByText(/beyond the scouted ground/)).toBeOnTheScreen();
    });

    it('asks for scouting before the first run', async () => {
        await renderMapTab();

        longPressMap(PROPERTY_CENTER);

        expect(screen.getByText(/Run scouting to see how this spot scores/)).toBeOnTheScreen();
    });
});
