import { simulateDrainage } from './drainage';
import type { Ground } from './ground';
import { getLandCover } from './land-cover';
import { createLandform } from './landform';
import { listCreeks, listRoads } from './lines';
import { toPlanePoint } from './plane';

/** Creates deterministic, seamless hill country and farmland for every point on Earth. */
export function createGeneratedGround(): Ground {
    const drainage = simulateDrainage();
    const landform = createLandform(drainage);
    return {
        getElevationM: (point) => landform.getElevationM(toPlanePoint(point)),
        getCover: (point) => getLandCover(toPlanePoint(point), landform),
        listLines({ west, south, east, north }) {
            const min = toPlanePoint({ lat: south, lon: west });
            const max = toPlanePoint({ lat: north, lon: east });
            const center = { x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 };
            const radiusM = Math.hypot(max.x - center.x, max.y - center.y);
            return [...listCreeks(center, radiusM, drainage), ...listRoads(center, radiusM)];
        },
    };
}
