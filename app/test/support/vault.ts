import { randomUUID } from 'node:crypto';
import type { BuckYear, Photo, Snapshot } from '@leeside/core/model';
import { getPhotoPath } from '@leeside/core/vault';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildBuck, buildSnapshot } from './builders';
import { pressButton, pressTab, renderApp } from './render-app';
import { TestDevice } from './test-device';

export function buildPhoto({ id: buckYearId }: BuckYear): Photo {
    const id = randomUUID();
    return { id, version: 1, buckYearId, path: getPhotoPath(id) };
}

/** Launches the whole app with `records` cached and no connection, and opens the Vault tab. */
export async function openVault(records: Partial<Snapshot> = {}): Promise<TestDevice> {
    const device = new TestDevice();
    await device.seedSession('test-token', buildSnapshot(records));
    await renderApp(device);
    await pressTab('Vault');
    return device;
}

export async function openBuck(records: Partial<Snapshot> = {}): Promise<TestDevice> {
    const { bucks = [buildBuck()] } = records;
    const device = await openVault({ ...records, bucks });
    await pressButton(new RegExp(bucks[0].name));
    return device;
}

export async function fillField(label: string, text: string): Promise<void> {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}
