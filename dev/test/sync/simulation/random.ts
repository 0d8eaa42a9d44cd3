import { unsafeUniformIntDistribution, xoroshiro128plus, type RandomGenerator } from 'pure-rand';

export class SeededRandom {
    private readonly generator: RandomGenerator;

    constructor(seed: number) {
        this.generator = xoroshiro128plus(seed);
    }

    pickItem<T>(items: readonly T[]): T | undefined {
        return items[
            unsafeUniformIntDistribution(0, Math.max(items.length - 1, 0), this.generator)
        ];
    }

    /** Returns a key of `weights` with a probability proportional to its integer weight. */
    pickWeighted<Key extends string>(weights: Record<Key, number>): Key {
        const keys = Object.entries<number>(weights).flatMap(([key, weight]) =>
            Array(weight).fill(key)
        );
        return this.pickItem(keys);
    }
}
