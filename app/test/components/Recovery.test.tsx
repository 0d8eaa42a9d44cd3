import { fireEvent, screen } from '@testing-library/react-native';
import { createInMemoryApi, registerDevice } from '../support/online';
import { pressButton, renderApp } from '../support/render-app';
import { TestDevice } from '../support/test-device';

// Lists update on timers, which would otherwise fire outside `act`.
jest.useFakeTimers();

async function requestCode(device: TestDevice, email: string): Promise<void> {
    await renderApp(device);
    fireEvent.changeText(screen.getByLabelText('E-mail'), email);
    await pressButton('Forgot password?');
    await pressButton('Send code');
}

/** Requests a code for a new account, and returns a function that reads its current code. */
async function startRecovery(): Promise<() => string> {
    const api = createInMemoryApi();
    const { email } = (await registerDevice(api.handleRequest)).userData.getUser();
    await requestCode(new TestDevice(api.handleRequest), email);
    return () => api.accounts.getRecoveryCode(email) ?? '';
}

async function submitCode(code: string, password: string): Promise<void> {
    fireEvent.changeText(screen.getByLabelText('Code'), code);
    fireEvent.changeText(screen.getByLabelText('New password'), password);
    await pressButton('Save and sign in');
}

test('the code and a new password sign in', async () => {
    const getCode = await startRecovery();
    await submitCode(getCode(), 'a new password');
    expect(await screen.findByRole('heading', { name: 'Properties' })).toBeOnTheScreen();
});

test('a short password is refused beside the field', async () => {
    const getCode = await startRecovery();
    await submitCode(getCode(), 'short');
    expect(screen.getByRole('alert')).toHaveTextContent(/at least 8 characters/);
});

test('a new code replaces the first', async () => {
    const firstCode = (await startRecovery())();
    await pressButton('Send a new code');
    await submitCode(firstCode, 'a new password');
    expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/);
});

test('an unregistered address gets the same next step', async () => {
    await requestCode(new TestDevice(createInMemoryApi().handleRequest), 'Nobody@example.com ');
    expect(screen.getByText(/If nobody@example.com has an account/)).toBeOnTheScreen();
});

test('a request without a connection says so', async () => {
    await requestCode(new TestDevice(), 'dale@example.com');
    expect(screen.getByRole('alert')).toHaveTextContent(/needs a connection/);
});
