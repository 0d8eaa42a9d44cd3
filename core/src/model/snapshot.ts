import type { RunUsage, User } from './account';
import type { Buck, BuckYear, Photo } from './buck';
import type { Feature, Membership, Property } from './property';
import type { RunSummary } from './run';
import type { Claim, HuntLog, Stand } from './stand';

/** The response of `GET /sync`: every record that one user may read, at one instant. */
export interface Snapshot {
    user: User;
    runUsage: RunUsage;
    properties: Property[];
    memberships: Membership[];
    /** Includes archived stands, whose hunt logs stay visible. */
    stands: Stand[];
    hunts: HuntLog[];
    features: Feature[];
    claims: Claim[];
    /** For each property, its newest run and its newest `done` run. */
    runs: RunSummary[];
    bucks: Buck[];
    buckYears: BuckYear[];
    photos: Photo[];
}
