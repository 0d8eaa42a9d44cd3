import { Injectable } from '@nestjs/common';
import type { Snapshot } from '@leeside/core/model';
import { DataSource, type EntityManager } from 'typeorm';
import { BuckYearService } from '../buck-year/buck-year.service';
import { BuckService } from '../buck/buck.service';
import { ClaimService } from '../claim/claim.service';
import { FeatureService } from '../feature/feature.service';
import { HuntService } from '../hunt/hunt.service';
import { MembershipService } from '../membership/membership.service';
import { PhotoService } from '../photo/photo.service';
import { PropertyService } from '../property/property.service';
import { RunService } from '../run/run.service';
import { StandService } from '../stand/stand.service';
import { UserService } from '../user/user.service';
import { computeSnapshotDigest } from './snapshot-digest';

interface SyncResult {
    digest: string;
    snapshot?: Snapshot;
}

@Injectable()
export class SyncService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly userService: UserService,
        private readonly propertyService: PropertyService,
        private readonly membershipService: MembershipService,
        private readonly standService: StandService,
        private readonly huntService: HuntService,
        private readonly claimService: ClaimService,
        private readonly featureService: FeatureService,
        private readonly runService: RunService,
        private readonly buckService: BuckService,
        private readonly buckYearService: BuckYearService,
        private readonly photoService: PhotoService
    ) {}

    /** Omits the snapshot if its digest is `knownDigest`. */
    async readChanges(userId: string, knownDigest?: string): Promise<SyncResult> {
        if (knownDigest !== undefined) {
            const digest = await computeSnapshotDigest(this.dataSource.manager, userId);
            if (digest === knownDigest) return { digest };
        }
        // Every query sees the same instant, so no record lacks its parent and the digest matches.
        return this.dataSource.transaction('REPEATABLE READ', async (manager) => ({
            digest: await computeSnapshotDigest(manager, userId),
            snapshot: await this.readSnapshot(manager, userId),
        }));
    }

    private async readSnapshot(manager: EntityManager, userId: string): Promise<Snapshot> {
        const properties = await this.propertyService.listProperties(userId, manager);
        const propertyIds = properties.map((property) => property.id);
        const stands = await this.standService.listByProperties(manager, propertyIds);
        return {
            user: await this.userService.getUser(manager, userId),
            runUsage: await this.runService.getRunUsage(manager, userId),
            properties,
            memberships: await this.membershipService.listByProperties(manager, propertyIds),
            stands,
            hunts: await this.huntService.listByStands(manager, stands),
            features: await this.featureService.listByProperties(manager, propertyIds),
            claims: await this.claimService.listByProperties(manager, propertyIds),
            runs: await this.runService.listLatestRuns(manager, propertyIds),
            bucks: await this.buckService.listBucks(userId, manager),
            buckYears: await this.buckYearService.listBuckYears(userId, undefined, manager),
            photos: await this.photoService.listPhotos(userId, manager),
        };
    }
}
