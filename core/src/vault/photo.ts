import { MIN_BUCK_YEAR } from '../validation/buck';

/** The longer side of each stored size of a photo, at most, in pixels. */
export const PHOTO_SIDE_LENGTHS = { full: 2048, thumbnail: 640 } as const;
export type PhotoSize = keyof typeof PHOTO_SIDE_LENGTHS;
export const PHOTO_SIZES = Object.keys(PHOTO_SIDE_LENGTHS) as PhotoSize[];

const EXIF_TIMESTAMP_PATTERN = /(\d{4}):\d\d:\d\d \d\d:\d\d:\d\d/g;

/** Returns the API path that serves one size of a photo. */
export function getPhotoPath(photoId: string, size: PhotoSize = 'full'): string {
    return `/photos/${photoId}/${size}`;
}

/**
 * Returns the earliest year among the EXIF timestamps in `text`, since the later ones are edits.
 * A year after `currentYear` comes from a wrong camera clock, and is ignored.
 */
export function findCaptureYear(text: string, currentYear: number): number | undefined {
    const years = [...text.matchAll(EXIF_TIMESTAMP_PATTERN)]
        .map((match) => Number(match[1]))
        .filter((year) => year >= MIN_BUCK_YEAR && year <= currentYear);
    return years.length > 0 ? Math.min(...years) : undefined;
}
