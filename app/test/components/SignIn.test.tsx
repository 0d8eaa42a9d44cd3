import { fireEvent, screen } from '@testing-library/react-native';
import { createInMemoryApi, registerDevice, TEST_PASSWORD } from '../support/online';
import { pressButton, renderApp } from '../support/render-app';
import { TestDevice } from '../support/test-device';

// Lists update on timers, which would otherwise fire outside `act`.
jest.useFakeTimers();

function fillFields(valuesByLabel: Record<string, string>): void {
    for (const [label, value] of Object.entries(valuesByLabel)) {
        fireEvent.changeText(screen.getByLabelText(label), value);
    }
}

/** Renders the signed-out app against a server with one account, and returns its address. */
async function renderWithAccount(): Promise<string> {
    const api = createInMemoryApi();
    const otherDevice = await registerDevice(api.handleRequest);
    await renderApp(new TestDevice(api.handleRequest));
    return otherDevice.userData.getUser().email;
}

async function submitSignIn(email: string, password: string): Promise<void> {
    fillFields({ 'E-mail': email, Password: password });
    await pressButton('Sign in');
}

async function submitRegistration(email: string, password: string): Promise<void> {
    await pressButton('Create an account');
    fillFields({ Name: 'Dale', 'E-mail': email, Password: password });
    await pressButton('Create account');
}

describe('sign-in', () => {
    test('valid credentials open Properties', async () => {
        await submitSignIn(await renderWithAccount(), TEST_PASSWORD);
        expect(await screen.findByRole('heading', { name: 'Properties' })).toBeOnTheScreen();
    });

    test("a wrong password shows the server's reason", async () => {
        await submitSignIn(await renderWithAccount(), 'not the password');
        expect(await screen.findByRole('alert')).toHaveTextContent(/password/i);
    });

    test('a refusal keeps the entered values', async () => {
        const email = await renderWithAccount();
        await submitSignIn(email, 'not the password');
        await screen.findByRole('alert');
        expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
        expect(screen.getByLabelText('Password')).toHaveDisplayValue('not the password');
    });

    test('a second attempt succeeds after a refusal', async () => {
        const email = await renderWithAccount();
        await submitSignIn(email, 'not the password');
        await screen.findByRole('alert');
        await submitSignIn(email, TEST_PASSWORD);
        expect(await screen.findByRole('heading', { name: 'Properties' })).toBeOnTheScreen();
    });

    test('an unreachable server is reported as a connection problem', async () => {
        await renderApp(new TestDevice());
        await submitSignIn('dale@example.com', TEST_PASSWORD);
        expect(await screen.findByRole('alert')).toHaveTextContent(/needs a connection/);
    });

    test('a malformed address is rejected without a request', async () => {
        const transport = jest.fn();
        await renderApp(new TestDevice(transport));
        await submitSignIn('dale', TEST_PASSWORD);
        expect(screen.getByRole('alert')).toHaveTextContent(/address like name@example.com/);
        expect(transport).not.toHaveBeenCalled();
    });

    test('"Show password" unmasks the password', async () => {
        await renderApp(new TestDevice());
        expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
        await pressButton('Show password');
        expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
    });
});

describe('registration', () => {
    test('a new account opens on the empty state', async () => {
        await renderWithAccount();
        await submitRegistration('new@example.com', TEST_PASSWORD);
        expect(await screen.findByText('Draw your first property')).toBeOnTheScreen();
    });

    test('the form starts with the address entered on Sign-in', async () => {
        await renderApp(new TestDevice());
        fillFields({ 'E-mail': 'dale@example.com' });
        await pressButton('Create an account');
        expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('dale@example.com');
    });

    test('a short password is rejected with the minimum length', async () => {
        await renderWithAccount();
        await submitRegistration('new@example.com', 'short');
        expect(screen.getByRole('alert')).toHaveTextContent(/at least 8 characters/);
    });

    test("a registered address shows the server's reason", async () => {
        await submitRegistration(await renderWithAccount(), TEST_PASSWORD);
        expect(await screen.findByRole('alert')).toHaveTextContent(/already/);
    });
});
