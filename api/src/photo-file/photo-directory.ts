import { access, constants, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { ConfigService } from '@nestjs/config';
import { PHOTO_SIZES, type PhotoSize } from '@leeside/core/vault';
import { readSettings, SettingsError } from '../settings/read-settings';
import { PHOTO_FILE_SETTINGS_SCHEMA } from './photo-file.settings';

const DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 };

/** The JPEG of each size of one photo. */
export type PhotoImages = Record<PhotoSize, Buffer>;

/** The files under `PHOTO_DIR`. A `filePath` is relative to it, and names every size of a photo. */
@Injectable()
export class PhotoDirectory implements OnModuleInit {
    private readonly rootPath: string;

    constructor(config: ConfigService) {
        this.rootPath = path.resolve(readSettings(config, PHOTO_FILE_SETTINGS_SCHEMA).PHOTO_DIR);
    }

    async onModuleInit(): Promise<void> {
        try {
            await mkdir(this.rootPath, DIRECTORY_OPTIONS);
            await access(this.rootPath, constants.W_OK);
        } catch (error) {
            throw new SettingsError(`Cannot write to "PHOTO_DIR": ${(error as Error).message}`);
        }
    }

    async writeImages(filePath: string, images: PhotoImages): Promise<void> {
        for (const size of PHOTO_SIZES) {
            const imagePath = this.getImagePath(filePath, size);
            await mkdir(path.dirname(imagePath), DIRECTORY_OPTIONS);
            await writeFile(imagePath, images[size], { flush: true });
        }
    }

    /** Returns undefined if the file does not exist. */
    async readImage(filePath: string, size: PhotoSize): Promise<Buffer | undefined> {
        try {
            return await readFile(this.getImagePath(filePath, size));
        } catch (error) {
            if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
            throw error;
        }
    }

    async deleteImages(filePath: string): Promise<void> {
        for (const size of PHOTO_SIZES) {
            await rm(this.getImagePath(filePath, size), { force: true });
        }
    }

    private getImagePath(filePath: string, size: PhotoSize): string {
        return path.join(this.rootPath, `${filePath}.${size}.jpg`);
    }
}
