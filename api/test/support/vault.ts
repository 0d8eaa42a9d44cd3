import { readdir } from 'node:fs/promises';
import type { Buck, BuckYear, Photo } from '@leeside/core/model';
import sharp from 'sharp';
import type { TestApi, TestUser } from './test-api';

export const BUCK_FIELDS = { name: 'Splits', source: 'camera' };

export function createImage(width = 64, height = 48) {
    return sharp({ create: { width, height, channels: 3, background: 'olive' } });
}

export async function createBuck(user: TestUser): Promise<Buck> {
    const response = await user.http.post('/bucks').send(BUCK_FIELDS).expect(201);
    return response.body as Buck;
}

/** Creates the year on a new buck, unless `overrides` names one. */
export async function createBuckYear(user: TestUser, overrides: Partial<BuckYear> = {}) {
    const buckId = overrides.buckId ?? (await createBuck(user)).id;
    const fields = { year: 2025, ...overrides, buckId };
    const response = await user.http.post('/buck-years').send(fields).expect(201);
    return response.body as BuckYear;
}

export function uploadPhoto(user: TestUser, fields: Record<string, string>, file: Buffer) {
    return user.http.post('/photos').field(fields).attach('file', file, 'photo.jpg');
}

export async function createPhoto(user: TestUser, buckYearId: string, file?: Buffer) {
    const upload = file ?? (await createImage().jpeg().toBuffer());
    const response = await uploadPhoto(user, { buckYearId }, upload).expect(201);
    return response.body as Photo;
}

/** Creates a buck with one year and one photo, and returns their ids by collection path. */
export async function createVaultRecords(user: TestUser) {
    const { id, buckId } = await createBuckYear(user);
    return { bucks: buckId, 'buck-years': id, photos: (await createPhoto(user, id)).id };
}

export async function listPhotoFiles(api: TestApi): Promise<string[]> {
    const paths = await readdir(api.photoDirectory, { recursive: true });
    return paths.filter((path) => path.endsWith('.jpg')).sort();
}
