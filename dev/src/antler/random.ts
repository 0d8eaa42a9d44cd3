import { xoroshiro128plus, type RandomGenerator } from 'pure-rand';

/** The first outputs of neighboring seeds are correlated, so they are discarded. */
const WARM_UP_COUNT = 16;

export class Random {
    private readonly generator: RandomGenerator;

    constructor(seed: number) {
        this.generator = xoroshiro128plus(seed);
        for (let index = 0; index < WARM_UP_COUNT; index++) {
            this.generator.unsafeNext();
        }
    }

    drawUniform(min = 0, max = 1): number {
        return min + ((max - min) * (this.generator.unsafeNext() >>> 2)) / 2 ** 30;
    }

    drawLogUniform(min: number, max: number): number {
        return min * (max / min) ** this.drawUniform();
    }

    /** Both limits are inclusive. */
    drawInteger(min: number, max: number): number {
        return Math.floor(this.drawUniform(min, max + 1));
    }

    /** Approximately normal, and never more than three deviations from `mean`. */
    drawNormal(mean: number, deviation: number): number {
        const sum = this.drawUniform() + this.drawUniform() + this.drawUniform();
        return mean + deviation * (2 * sum - 3);
    }

    drawBoolean(probability = 0.5): boolean {
        return this.drawUniform() < probability;
    }

    drawSign(): number {
        return this.drawBoolean() ? 1 : -1;
    }

    /** Returns a key of `weights` with a probability proportional to its weight. */
    drawWeighted<Key extends string>(weights: Record<Key, number>): Key {
        const keys = Object.keys(weights) as Key[];
        let remainder = this.drawUniform() * keys.reduce((sum, key) => sum + weights[key], 0);
        return keys.find((key) => (remainder -= weights[key]) < 0) ?? keys[0];
    }
}
