import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState, View, type AppStateStatus } from 'react-native';
import { renderWithProviders } from '../support/render';

async function renderApp() {
    const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
    addAppStateListener.mockClear();
    const transport = jest.fn().mockRejectedValue(new Error('Network Error'));
    const { device } = await renderWithProviders(<View />, { transport });
    const onNetworkChange = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
    return {
        device,
        transport,
        setConnected: (isConnected: boolean) =>
            act(async () => onNetworkChange?.({ isConnected, type: 'cellular' } as NetInfoState)),
        setAppState: (appState: AppStateStatus) =>
            act(async () =>
                addAppStateListener.mock.calls.forEach(([, listener]) => listener(appState))
            ),
    };
}

test('syncs on launch', async () => {
    const { transport } = await renderApp();
    expect(transport).toHaveBeenCalledTimes(1);
});

test('syncs when the network returns', async () => {
    const { transport, setConnected } = await renderApp();
    await setConnected(false);
    await setConnected(true);
    expect(transport).toHaveBeenCalledTimes(2);
});

test('stops polling in the background', async () => {
    const { device, setAppState } = await renderApp();
    await setAppState('background');
    expect(device.clock.listDelaysMs()).toEqual([]);
});

test('syncs on return to the foreground', async () => {
    const { transport, setAppState } = await renderApp();
    await setAppState('active');
    expect(transport).toHaveBeenCalledTimes(2);
});
