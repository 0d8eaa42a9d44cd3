import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';

/** Stands in for both expo-image-picker and expo-image-manipulator. */

interface Size {
    width: number;
    height: number;
}

export interface LibraryPhoto {
    /** An EXIF timestamp. */
    takenAt?: string;
    size?: Size;
    isCorrupt?: boolean;
}

const photosByUri = new Map<string, LibraryPhoto>();

export const requestMediaLibraryPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const launchImageLibraryAsync = jest.fn(async (): Promise<object> => ({
    canceled: true,
    assets: null,
}));
export const SaveFormat = { JPEG: 'jpeg' };

export function createCacheFile(): string {
    const file = new File(Paths.cache, `${randomUUID()}.jpg`);
    file.create();
    file.write(Uint8Array.of(0xff, 0xd8));
    return file.uri;
}

/** Sets what the user selects the next time the picker opens. Returns the picker's file URIs. */
export function setNextSelection(...photos: LibraryPhoto[]): string[] {
    const assets = photos.map((photo) => {
        const uri = createCacheFile();
        photosByUri.set(uri, photo);
        return { uri, exif: photo.takenAt ? { DateTimeOriginal: photo.takenAt } : null };
    });
    launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
    return assets.map((asset) => asset.uri);
}

export const ImageManipulator = {
    manipulate(uri: string) {
        const photo = photosByUri.get(uri);
        let size = photo?.size ?? { width: 800, height: 600 };
        return {
            resize({ width, height = 0 }: Partial<Size>) {
                const scale = width ? width / size.width : height / size.height;
                size = { width: size.width * scale, height: size.height * scale };
            },
            async renderAsync() {
                if (!photo || photo.isCorrupt) throw new Error(`Could not load ${uri}`);
                const renderedSize = size;
                const saveAsync = async () => ({ ...renderedSize, uri: createCacheFile() });
                return { ...renderedSize, saveAsync, release: jest.fn() };
            },
            release: jest.fn(),
        };
    },
};
