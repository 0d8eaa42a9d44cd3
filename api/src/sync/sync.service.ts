import { Injectable } from '@nestjs/common';
import type { Snapshot } from '@leeside/core/model';
import { DataSource } from 'typeorm';
import { FeatureService } from '../feature/feature.service';
import { HuntService } from '../hunt/hunt.service';
import { MembershipService } from '../membership/membership.service';
import { PropertyService } from '../property/property.service';
import { RunService } from '../run/run.service';
import { StandService } from '../stand/stand.service';
import { UserService } from '../user/user.service';

@Injectable()
export class SyncService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly userService: UserService,
        private readonly propertyService: PropertyService,
        private readonly membershipService: MembershipService,
        private readonly standService: StandService,
        private readonly huntService: HuntService,
        private readonly featureService: FeatureService,
        private readonly runService: RunService
    ) {}

    /** REPEATABLE READ makes every query see the same instant, so no record lacks its parent. */
    readSnapshot(userId: string): Promise<Snapshot> {
        return this.dataSource.transaction('REPEATABLE READ', async (manager) => {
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
                claims: [],
                runs: await this.runService.listLatestRuns(manager, propertyIds),
                bucks: [],
                buckYears: [],
                photos: [],
            };
        });
    }
}
