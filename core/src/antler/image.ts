export interface Size {
    width: number;
    height: number;
}

/** A rectangle in pixels, from the top left. */
export interface Region extends Size {
    left: number;
    top: number;
}

export interface GrayImage extends Size {
    /** Luminance from 0 to 1, in rows from the top left. */
    data: Float32Array;
}

const CONTRAST_RADIUS = 12;
/** Limits the gain in flat or dark areas, so that they stay faint to the networks. */
const CONTRAST_FLOOR = 0.03;

export function createGrayImage({ width, height }: Size): GrayImage {
    return { width, height, data: new Float32Array(width * height) };
}

/** Converts interleaved 8-bit RGB pixels to Rec. 601 luminance. */
export function convertRgbToGray(size: Size, rgb: Uint8Array): GrayImage {
    const image = createGrayImage(size);
    const { data } = image;
    for (let index = 0, offset = 0; index < data.length; index++, offset += 3) {
        data[index] =
            (0.299 * rgb[offset] + 0.587 * rgb[offset + 1] + 0.114 * rgb[offset + 2]) / 255;
    }
    return image;
}

/** Resamples a span of each row to `count` box-filtered samples, and transposes the result. */
function resampleRows(image: GrayImage, start: number, length: number, count: number): GrayImage {
    const { width, height, data } = image;
    const output = new Float32Array(count * height);
    const step = length / count;
    // A box of one pixel interpolates linearly, which is what enlarging needs.
    const boxWidth = Math.max(step, 1);
    for (let sample = 0; sample < count; sample++) {
        const low = start + (sample + 0.5) * step - boxWidth / 2;
        const high = low + boxWidth;
        const offset = sample * height;
        for (let x = Math.floor(low); x < high; x++) {
            const weight = (Math.min(x + 1, high) - Math.max(x, low)) / boxWidth;
            const column = Math.min(Math.max(x, 0), width - 1);
            for (let y = 0; y < height; y++) {
                output[offset + y] += weight * data[y * width + column];
            }
        }
    }
    return { width: height, height: count, data: output };
}

/** Resamples `region` to `size`. Beyond the image, its edge pixels repeat. */
export function resampleRegion(image: GrayImage, region: Region, size: Size): GrayImage {
    const transposed = resampleRows(image, region.left, region.width, size.width);
    return resampleRows(transposed, region.top, region.height, size.height);
}

export function resizeImage(image: GrayImage, size: Size): GrayImage {
    return resampleRegion(
        image,
        { left: 0, top: 0, width: image.width, height: image.height },
        size
    );
}

/** Resamples `region` to a square of `side` pixels that is black beyond the image. */
export function cropSquare(image: GrayImage, region: Region, side: number): GrayImage {
    const crop = resampleRegion(image, region, { width: side, height: side });
    for (let row = 0; row < side; row++) {
        const y = region.top + ((row + 0.5) * region.height) / side;
        for (let column = 0; column < side; column++) {
            const x = region.left + ((column + 0.5) * region.width) / side;
            if (x < 0 || y < 0 || x > image.width || y > image.height) {
                crop.data[row * side + column] = 0;
            }
        }
    }
    return crop;
}

export function mirrorImage(image: GrayImage): GrayImage {
    const data = image.data.slice();
    for (let offset = 0; offset < data.length; offset += image.width) {
        data.subarray(offset, offset + image.width).reverse();
    }
    return { ...image, data };
}

/** Averages each row over a window clipped to the image, and transposes the result. */
function averageRows({ width, height, data }: GrayImage, radius: number): GrayImage {
    const output = new Float32Array(data.length);
    const sums = new Float64Array(width + 1);
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
            sums[x + 1] = sums[x] + data[y * width + x];
        }
        for (let x = 0; x < width; x++) {
            const start = x > radius ? x - radius : 0;
            const end = x + radius < width ? x + radius + 1 : width;
            output[x * height + y] = (sums[end] - sums[start]) / (end - start);
        }
    }
    return { width: height, height: width, data: output };
}

export function applyBoxBlur(image: GrayImage, radiusX: number, radiusY = radiusX): GrayImage {
    return averageRows(averageRows(image, radiusX), radiusY);
}

/**
 * Subtracts the local mean and divides by the local mean deviation, which makes a flash-lit
 * buck and a shaded one look alike. `normalize_contrast` in dev/training must match it.
 */
export function normalizeContrast(image: GrayImage): GrayImage {
    const means = applyBoxBlur(image, CONTRAST_RADIUS).data;
    const details = image.data.map((value, index) => value - means[index]);
    const deviations = applyBoxBlur(
        { ...image, data: details.map(Math.abs) },
        CONTRAST_RADIUS
    ).data;
    return {
        ...image,
        data: details.map((value, index) => value / (deviations[index] + CONTRAST_FLOOR)),
    };
}

export function scaleSize({ width, height }: Size, scale: number): Size {
    return {
        width: Math.max(Math.round(width * scale), 1),
        height: Math.max(Math.round(height * scale), 1),
    };
}
