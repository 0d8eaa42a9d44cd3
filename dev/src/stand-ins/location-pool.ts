import { createHash } from 'node:crypto';
import { getDestination } from '@leeside/core/geo';
import type { LatLon } from '@leeside/core/model';
import { type Ground, LAND_CLASSES } from '../ground';
import { getHilliness } from '../ground/landform';
import { toPlanePoint } from '../ground/plane';

/** A lattice from 35° N, 97° W to 43° N, 89° W, all of which is in the Central time zone. */
const SOUTH_TENTHS = 350;
const WEST_TENTHS = -970;
const LOCATIONS_PER_SIDE = 80;
const LOCATION_COUNT = LOCATIONS_PER_SIDE ** 2;

function getLocation(index: number): LatLon {
    return {
        lat: (SOUTH_TENTHS + Math.floor(index / LOCATIONS_PER_SIDE)) / 10,
        lon: (WEST_TENTHS + (index % LOCATIONS_PER_SIDE)) / 10,
    };
}

function isWoodedHill(ground: Ground, location: LatLon): boolean {
    const nearbyPoints = [0, 90, 180, 270].map((bearing) => getDestination(location, bearing, 60));
    return (
        getHilliness(toPlanePoint(location)) === 1 &&
        [location, ...nearbyPoints].every(
            (point) => ground.getCover(point).landClass === LAND_CLASSES.deciduousForest
        )
    );
}

/** Gives each test a location of its own, too far from the others to share a rule or a forecast. */
export class LocationPool {
    private readonly reservedIndexes = new Set<number>();

    constructor(private readonly getGround: () => Ground) {}

    /** The search starts from a hash of `key`, so a test normally gets the same ground each time. */
    reserveLocation(key: string): LatLon {
        const firstIndex = createHash('sha256').update(key).digest().readUInt32BE();
        for (let offset = 0; offset < LOCATION_COUNT; offset++) {
            const index = (firstIndex + offset) % LOCATION_COUNT;
            const location = getLocation(index);
            if (!this.reservedIndexes.has(index) && isWoodedHill(this.getGround(), location)) {
                this.reservedIndexes.add(index);
                return location;
            }
        }
        throw new Error('Every test location is reserved. Restart the stand-ins.');
    }
}
