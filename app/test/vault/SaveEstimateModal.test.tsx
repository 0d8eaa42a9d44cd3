import { screen } from '@testing-library/react-native';
import { SaveEstimateModal } from '../../src/components/Vault';
import { BUCK_ID, buildBuck, buildBuckYear } from '../support/builders';
import { createCacheFile } from '../support/photo-library';
import { renderWithProviders } from '../support/render';
import { pressButton } from '../support/render-app';
import { fillField } from '../support/vault';

const ESTIMATE = { estScore: 131, estLow: 120, estHigh: 144, confidence: 0.7 };
const existingYear = buildBuckYear({ year: 2024, estScore: 110 });

function renderModal(buckId?: string) {
    const photo = { uri: createCacheFile(), width: 800, height: 600, year: 2024 };
    return renderWithProviders(
        <SaveEstimateModal
            photo={photo}
            estimate={ESTIMATE}
            buckId={buckId}
            onSaved={jest.fn()}
            onClose={jest.fn()}
        />,
        { snapshot: { bucks: [buildBuck()], buckYears: [existingYear] } }
    );
}

test('saves the estimate and its photo to a new buck', async () => {
    const { getRecords } = await renderModal();
    await fillField('Name', 'Tank');
    await pressButton('Save estimate');

    const [newBuck, newYear] = [getRecords('bucks')[1], getRecords('buckYears')[1]];
    expect(newYear).toMatchObject({ ...ESTIMATE, buckId: newBuck.id, year: 2024 });
    expect(getRecords('photos')).toMatchObject([{ buckYearId: newYear.id }]);
});

test('names the estimate that it would replace', async () => {
    await renderModal(BUCK_ID);

    expect(screen.getByText('This replaces that year’s estimate of 110″.')).toBeOnTheScreen();
});

test("reuses the buck's record of that year", async () => {
    const { getRecords } = await renderModal(BUCK_ID);
    await pressButton('Save estimate');

    expect(getRecords('buckYears')).toMatchObject([{ id: existingYear.id, ...ESTIMATE }]);
});
