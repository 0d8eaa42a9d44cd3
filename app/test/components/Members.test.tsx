import { formatCode } from '@leeside/core/validation';
import { fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { MembersTab } from '../../src/components/Members/MembersTab';
import { buildProperty } from '../support/builders';
import { createInMemoryApi, createSharedProperty, registerDevice } from '../support/online';
import { renderWithProviders } from '../support/render';
import { pressButton, pressTab, renderApp } from '../support/render-app';
import { unreachableTransport } from '../support/test-device';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
// Lists update on timers, which would otherwise fire outside `act`.
jest.useFakeTimers();

async function openMembersTab(role: 'owner' | 'member') {
    const shared = await createSharedProperty(createInMemoryApi().handleRequest);
    await renderApp(shared[role]);
    await pressButton(/Home Farm/);
    await pressTab('Members');
    return { ...shared, displayedCode: formatCode(shared.inviteCode) };
}

describe('the owner', () => {
    test('copies the code', async () => {
        const { displayedCode } = await openMembersTab('owner');
        await pressButton('Copy');
        expect(Clipboard.setStringAsync).toHaveBeenCalledWith(displayedCode);
        expect(screen.getByRole('button', { name: 'Copied' })).toBeOnTheScreen();
    });

    test('shares a file that contains the code', async () => {
        const { displayedCode } = await openMembersTab('owner');
        await pressButton('Share');
        const [[fileUri]] = jest.mocked(Sharing.shareAsync).mock.calls;
        expect(await new File(fileUri).text()).toContain(displayedCode);
    });

    test('resets the code', async () => {
        const { displayedCode } = await openMembersTab('owner');
        await pressButton('Reset code');
        await pressButton('Get a new code');
        expect(screen.getByText(/^\w{4}-\w{4}$/)).not.toHaveTextContent(displayedCode);
    });

    test('is told that a reset needs a connection', async () => {
        const { owner } = await openMembersTab('owner');
        owner.transport = unreachableTransport;
        await pressButton('Reset code');
        await pressButton('Get a new code');
        expect(screen.getByRole('alert')).toHaveTextContent(/needs a connection/);
    });

    test('removes a member', async () => {
        await openMembersTab('owner');
        await pressButton('Remove Mel');
        await pressButton('Remove member');
        expect(screen.getByRole('heading', { name: '1 hunter' })).toBeOnTheScreen();
    });

    test('keeps a member by canceling the removal', async () => {
        await openMembersTab('owner');
        await pressButton('Remove Mel');
        await pressButton('Cancel');
        expect(screen.getByText('Mel')).toBeOnTheScreen();
    });

    test('is told that an unsent property has no code yet', async () => {
        await renderWithProviders(
            <MembersTab property={buildProperty({ inviteCode: undefined })} />
        );
        expect(screen.getByText(/once this property reaches the server/)).toBeOnTheScreen();
    });
});

describe('a member', () => {
    test("sees the owner, but none of the owner's controls", async () => {
        await openMembersTab('member');
        expect(screen.getByText('Olive')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /^(Remove|Copy|Share|Reset)/ })).toBeNull();
    });

    test('leaves, and returns to an empty list', async () => {
        await openMembersTab('member');
        await pressButton(/Leave this property/);
        await pressButton('Leave property');
        expect(screen.getByText('Draw your first property')).toBeOnTheScreen();
    });

    test("is told that stands come under the owner's plan", async () => {
        await openMembersTab('member');
        await pressTab('Stands');
        expect(screen.getByText(/owner’s plan/)).toBeOnTheScreen();
    });
});

describe('joining', () => {
    async function openJoinForm(): Promise<string> {
        const api = createInMemoryApi();
        const { inviteCode } = await createSharedProperty(api.handleRequest);
        await renderApp(await registerDevice(api.handleRequest));
        await pressButton('Join with code');
        return inviteCode;
    }

    async function submitCode(code: string): Promise<void> {
        fireEvent.changeText(screen.getByLabelText('Invite code'), code);
        await pressButton('Join property');
    }

    test('a code in lower case with spaces and a dash opens the property', async () => {
        await submitCode(` ${formatCode(await openJoinForm()).toLowerCase()} `);
        expect(screen.getByRole('button', { name: 'Run scouting' })).toBeOnTheScreen();
    });

    test('a short code is refused beside the field', async () => {
        await openJoinForm();
        await submitCode('ABC');
        expect(screen.getByRole('alert')).toHaveTextContent(/8 letters and numbers/);
    });

    test('an unknown code shows the reason and stays in the field', async () => {
        await openJoinForm();
        await submitCode('AAAA-0000');
        expect(screen.getByRole('alert')).toHaveTextContent(/No property has that code/);
        expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('AAAA-0000');
    });
});
