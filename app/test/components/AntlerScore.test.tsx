import { createEstimate, type RackReading } from '@leeside/core/antler';
import { analyzePhoto } from '@leeside/core/antler/model';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AntlerScoreScreen } from '../../src/components/AntlerScore/AntlerScoreScreen';
import {
    preparePhoto,
    requestPhotoPermission,
    selectAssets,
} from '../../src/services/photo/photo-picker.service';
import { renderWithProviders } from '../support/render';

jest.mock('@leeside/core/antler/model', () => ({ analyzePhoto: jest.fn() }));
jest.mock('../../src/services/photo/photo-picker.service');
jest.mock('../../src/services/photo/local-image', () => ({
    readLocalImage: async () => Uint8Array.of(1, 2, 3),
    releaseLocalImage: jest.fn(),
}));

const PHOTO = { uri: 'file:///cache/buck.jpg', width: 800, height: 600, year: 2025 };
const FRAME = { centerX: 300, centerY: 200, side: 200 };
const READING: RackReading = {
    confidence: 0.75,
    logScore: Math.log(125),
    lowMargin: 0.1,
    highMargin: 0.1,
    traits: { pointsPerSide: 4, insideSpread: 16, longestTine: 9 },
};
const { low, high } = createEstimate(READING);

async function pressControl(name: string, role = 'button') {
    await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

async function renderAndChoosePhoto() {
    const result = await renderWithProviders(
        <AntlerScoreScreen route={{ key: 'score', name: 'AntlerScore', params: undefined }} />
    );
    await pressControl('Choose a photo');
    return result;
}

async function saveToNewBuck() {
    await pressControl('Save to a buck');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Splits'));
    await pressControl('Save estimate');
}

function getLastOptions() {
    return jest.mocked(analyzePhoto).mock.lastCall![1]!;
}

beforeEach(() => {
    jest.mocked(requestPhotoPermission).mockResolvedValue(true);
    jest.mocked(selectAssets).mockResolvedValue([PHOTO]);
    jest.mocked(preparePhoto).mockResolvedValue(PHOTO);
    jest.mocked(analyzePhoto).mockResolvedValue({ frame: FRAME, reading: READING });
});

test('a clear photo shows a beta estimate with its range and confidence', async () => {
    await renderAndChoosePhoto();
    for (const text of ['125″ gross', 'beta estimate', `${low}–${high}″`, '75%']) {
        expect(screen.getByText(text)).toBeOnTheScreen();
    }
});

test('an estimate says how the model was made', async () => {
    await renderAndChoosePhoto();
    expect(
        screen.getByText(
            /never an official score.*simulated racks and has not been checked against taped deer/
        )
    ).toBeOnTheScreen();
});

test('a confidence under 0.4 shows the unclear message and nothing to save', async () => {
    jest.mocked(analyzePhoto).mockResolvedValue({
        frame: FRAME,
        reading: { ...READING, confidence: 0.39 },
    });
    await renderAndChoosePhoto();
    expect(screen.getByText('Photo unclear — try a side profile')).toBeOnTheScreen();
    expect(screen.queryByText(/in gross|Save to a buck/)).toBeNull();
});

test('the progress of the model is shown', async () => {
    jest.mocked(analyzePhoto).mockReturnValue(new Promise(() => undefined));
    await renderAndChoosePhoto();
    await act(async () => getLastOptions().onProgress!(0.3));
    expect(screen.getByRole('progressbar', { name: 'Scoring the photo' })).toHaveAccessibilityValue(
        { now: 30 }
    );
});

test('leaving the screen cancels the model', async () => {
    jest.mocked(analyzePhoto).mockReturnValue(new Promise(() => undefined));
    const { unmount } = await renderAndChoosePhoto();
    unmount();
    await expect(getLastOptions().onProgress!(0.3)).rejects.toThrow('canceled');
});

test('a photo that cannot be read says what to do', async () => {
    jest.mocked(analyzePhoto).mockRejectedValue(new Error('Decoding failed'));
    await renderAndChoosePhoto();
    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t read this photo/);
});

test('a denied permission offers the settings', async () => {
    jest.mocked(requestPhotoPermission).mockResolvedValue(false);
    await renderAndChoosePhoto();
    expect(screen.getByText('Open settings')).toBeOnTheScreen();
});

test('a moved and enlarged frame is scored again', async () => {
    await renderAndChoosePhoto();
    await pressControl('Adjust frame');
    const canvas = screen.getByTestId('frame-canvas');
    fireEvent(canvas, 'layout', { nativeEvent: { layout: { width: 400, height: 500 } } });
    fireEvent(canvas, 'responderGrant', { nativeEvent: { locationX: 300, locationY: 150 } });
    await pressControl('Larger frame');
    await pressControl('Score this frame');
    expect(getLastOptions().frame).toEqual({ centerX: 600, centerY: 100, side: 240 });
});

test('clearing an answer restores the estimate', async () => {
    await renderAndChoosePhoto();
    await pressControl('6+', 'radio');
    expect(screen.queryByText('125″ gross')).toBeNull();
    await pressControl('6+', 'radio');
    expect(screen.getByText('125″ gross')).toBeOnTheScreen();
});

test('a new photo starts without the earlier answers', async () => {
    await renderAndChoosePhoto();
    await pressControl('6+', 'radio');
    jest.mocked(preparePhoto).mockResolvedValue({ ...PHOTO, uri: 'file:///cache/other.jpg' });
    await pressControl('New photo');
    expect(screen.getByText('125″ gross')).toBeOnTheScreen();
});

test('saving stores the estimate in the year of the photo', async () => {
    const { getRecords } = await renderAndChoosePhoto();
    await saveToNewBuck();
    expect(getRecords('buckYears')).toMatchObject([
        { year: 2025, estScore: 125, estLow: low, estHigh: high, confidence: 0.75 },
    ]);
});

test('saving after an answer stores the refined score', async () => {
    const { getRecords } = await renderAndChoosePhoto();
    await pressControl('Well outside', 'radio');
    await saveToNewBuck();
    expect(getRecords('buckYears')[0].estScore).toBeGreaterThan(125);
});
