import type { BuckYear } from '@leeside/core/model';
import type { NewRecord } from '../sync/writes';
import { readLocalImage } from './local-image';
import type { PickedPhoto } from './photo-picker.service';

interface PhotoDestination {
    buckId: string;
    /** The years that the buck already has. */
    buckYears: Pick<BuckYear, 'id' | 'year'>[];
    createId: () => string;
}

/** Lists the creates that add each photo to its year, preceded by that year if it is new. */
export async function buildPhotoRecords(
    photos: PickedPhoto[],
    { buckId, buckYears, createId }: PhotoDestination
): Promise<NewRecord[]> {
    const idsByYear = new Map(buckYears.map(({ year, id }) => [year, id]));
    const records: NewRecord[] = [];
    for (const { uri, year } of photos) {
        let buckYearId = idsByYear.get(year);
        if (!buckYearId) {
            buckYearId = createId();
            idsByYear.set(year, buckYearId);
            records.push({ collection: 'buckYears', id: buckYearId, fields: { buckId, year } });
        }
        const file = await readLocalImage(uri);
        records.push({ collection: 'photos', fields: { buckYearId }, file });
    }
    return records;
}
