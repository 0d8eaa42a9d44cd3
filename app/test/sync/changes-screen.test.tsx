import { act, fireEvent, screen } from '@testing-library/react-native';
import { ChangesScreen } from '../../src/components/Sync';
import { HUNT_FIELDS, PROPERTY_FIELDS, STAND_FIELDS } from '../support/builders';
import {
    createInMemoryApi,
    createSharedProperty,
    TEST_PASSWORD,
    type SharedProperty,
} from '../support/online';
import { renderOnDevice } from '../support/render';
import { unreachableTransport } from '../support/test-device';

// FlatList renders on a timer, which would otherwise fire outside act.
jest.useFakeTimers();

let api: ReturnType<typeof createInMemoryApi>;
let farm: SharedProperty;

async function pressButton(name: string): Promise<void> {
    await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

beforeEach(async () => {
    api = createInMemoryApi();
    farm = await createSharedProperty(api.handleRequest);
});

test('says that everything is sent when the queue is empty', async () => {
    await renderOnDevice(<ChangesScreen />, farm.owner);
    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});

test('lists a pending hunt log in the property’s time zone', async () => {
    const { owner, standId } = farm;
    owner.transport = unreachableTransport;
    await owner.writes.createRecord('hunts', { ...HUNT_FIELDS, standId });
    await renderOnDevice(<ChangesScreen />, owner);
    expect(screen.getByText('New sit · Oak Saddle')).toBeOnTheScreen();
    expect(screen.getByText(/Nov 9, 6:00–9:00 AM/)).toBeOnTheScreen();
});

describe('a conflict', () => {
    beforeEach(async () => {
        const { owner, member, trailId } = farm;
        await owner.writes.updateRecord('features', trailId, { name: 'North Road' });
        await owner.syncNow();
        await member.writes.updateRecord('features', trailId, { name: 'Creek Walk' });
        await renderOnDevice(<ChangesScreen />, member);
    });

    test('shows the server’s copy beside the user’s', () => {
        expect(screen.getByLabelText('Yours, Name: Creek Walk')).toBeOnTheScreen();
        expect(screen.getByLabelText('On the server, Name: North Road')).toBeOnTheScreen();
    });

    test('leaves out the details that both copies share', () => {
        expect(screen.getAllByLabelText(/^Yours, /)).toHaveLength(1);
    });

    test.each([
        ['Keep mine', 'Creek Walk'],
        ['Keep theirs', 'North Road'],
    ])('"%s" leaves the server with %s', async (buttonName, name) => {
        await pressButton(buttonName);
        expect(farm.member.state.records).toMatchObject({
            queue: [],
            snapshot: { features: [{ name }] },
        });
    });
});

describe('a 403', () => {
    beforeEach(async () => {
        await farm.member.writes.updateRecord('stands', farm.standId, { name: 'Mine' });
        await renderOnDevice(<ChangesScreen />, farm.member);
    });

    test('shows "Not allowed"', () => {
        expect(screen.getByText('Not allowed')).toBeOnTheScreen();
    });

    test('is discarded only after a confirmation', async () => {
        await pressButton('Discard');
        expect(farm.member.state.records.queue).toHaveLength(1);
        await pressButton('Discard change');
        expect(farm.member.state.records.queue).toEqual([]);
    });
});

test('a 402 offers the Paywall', async () => {
    await farm.owner.writes.createRecord('properties', PROPERTY_FIELDS);
    const { navigationActions } = await renderOnDevice(<ChangesScreen />, farm.owner);
    await pressButton('See Pro');
    expect(navigationActions).toMatchObject([
        { payload: { name: 'Paywall', params: { limit: 'properties' } } },
    ]);
});

test('a hunt log on a deleted stand can move to another stand', async () => {
    const { owner, member, propertyId, standId } = farm;
    const otherStandId = await owner.writes.createRecord('stands', {
        ...STAND_FIELDS,
        propertyId,
        name: 'Bench',
    });
    await owner.writes.deleteRecord('stands', standId);
    await owner.syncNow();
    await member.writes.createRecord('hunts', { ...HUNT_FIELDS, standId });
    await renderOnDevice(<ChangesScreen />, member);
    await pressButton('Move to another stand');
    await pressButton('Bench');
    expect(member.state.records.snapshot?.hunts).toMatchObject([
        { ...HUNT_FIELDS, standId: otherStandId },
    ]);
});

test('a trail that was moved to a deleted property moves again without doubling', async () => {
    const { member, propertyId, trailId } = farm;
    await member.writes.updateRecord('features', trailId, { propertyId: 'deleted', name: 'Moved' });
    await renderOnDevice(<ChangesScreen />, member);
    await pressButton('Move to another property');
    await pressButton('Home Farm');
    expect(member.state.records.snapshot?.features).toMatchObject([
        { id: trailId, propertyId, name: 'Moved' },
    ]);
});

describe('an expired session', () => {
    async function signInAgain(password: string): Promise<void> {
        const { owner, standId } = farm;
        api.accounts.endAllSessions(owner.userData.getUser().id);
        await owner.writes.createRecord('hunts', { ...HUNT_FIELDS, standId });
        await renderOnDevice(<ChangesScreen />, owner);
        await pressButton('Sign in again');
        fireEvent.changeText(screen.getByLabelText('Password'), password);
        await pressButton('Sign in');
    }

    test('resumes with the right password', async () => {
        await signInAgain(TEST_PASSWORD);
        expect(farm.owner.state.records.snapshot?.hunts).toHaveLength(1);
    });

    test('shows the reason for a wrong password', async () => {
        await signInAgain('incorrect');
        expect(screen.getByRole('alert')).toHaveTextContent(
            'That e-mail or password is not right.'
        );
    });
});
