import { BadRequestException, Injectable } from '@nestjs/common';
import { getEditPermission } from '@leeside/core/access';
import { MINUTE_MS } from '@leeside/core/time';
import { validateSitEnd, validateSitStart } from '@leeside/core/validation';
import type { EntityManager } from 'typeorm';
import { AccessService } from '../access/access.service';
import { assertValid } from '../record/record.exceptions';
import { RecordService, type Scope } from '../record/record.service';
import type { StandDto } from '../stand/interfaces/stand.dto';
import { StandService } from '../stand/stand.service';
import { HuntDto } from './interfaces/hunt.dto';
import { HuntEntity } from './interfaces/hunt.entity';
import type { HuntFilterInput, HuntInput } from './interfaces/hunt.input';

/** How far a phone's clock may run ahead of the server's. */
const MAX_CLOCK_SKEW_MS = 15 * MINUTE_MS;

function assertValidInterval(start: Date, end: Date): void {
    const latestMs = Date.now() + MAX_CLOCK_SKEW_MS;
    assertValid(validateSitStart(start.getTime(), latestMs));
    assertValid(validateSitEnd(start.getTime(), end.getTime(), latestMs));
}

@Injectable()
export class HuntService extends RecordService<HuntEntity, HuntInput, HuntDto> {
    constructor(
        private readonly accessService: AccessService,
        private readonly standService: StandService
    ) {
        super(HuntEntity, 'sit');
    }

    async listHunts(userId: string, { standId, propertyId }: HuntFilterInput): Promise<HuntDto[]> {
        const { manager } = this.dataSource;
        if (standId !== undefined) {
            return this.listByStands(manager, [await this.standService.getRecord(userId, standId)]);
        }
        const ids = await this.accessService.listReadablePropertyIds(manager, userId, propertyId);
        return this.listByStands(manager, await this.standService.listByProperties(manager, ids));
    }

    /** Lists the newest first. The caller has checked access to `stands`. */
    async listByStands(manager: EntityManager, stands: StandDto[]): Promise<HuntDto[]> {
        // Raw rows, because hydrating entities is slow and this is a snapshot's longest list.
        const hunts = await manager.query<HuntEntity[]>(
            'SELECT * FROM hunts WHERE "standId" = ANY($1) ORDER BY start DESC, id',
            [stands.map((stand) => stand.id)]
        );
        return hunts.map((hunt) => new HuntDto(hunt));
    }

    protected async authorizeRead({ manager, userId }: Scope, hunt: HuntEntity) {
        const propertyId = await this.getPropertyId(manager, hunt.standId);
        await this.accessService.authorize(manager, userId, propertyId, 'read');
        return new HuntDto(hunt);
    }

    protected async authorizeChange({ manager, userId }: Scope, hunt: HuntEntity) {
        const propertyId = await this.getPropertyId(manager, hunt.standId);
        const permission = getEditPermission(userId, hunt.userId);
        await this.accessService.authorizeWrite(manager, userId, propertyId, permission);
    }

    /** Accepts an archived stand, because the sit may have been logged offline before then. */
    protected async prepareInsert({ manager, userId }: Scope, fields: HuntInput) {
        const propertyId = await this.getPropertyId(manager, fields.standId);
        await this.accessService.authorizeWrite(manager, userId, propertyId, 'contribute');
        assertValidInterval(fields.start, fields.end);
        return { ...fields, userId };
    }

    protected async prepareUpdate(
        { manager, userId }: Scope,
        hunt: HuntEntity,
        changes: Partial<HuntInput>
    ) {
        const { standId = hunt.standId, start = hunt.start, end = hunt.end } = changes;
        assertValidInterval(start, end);
        if (standId !== hunt.standId) {
            const destination = await this.standService.getRecord(userId, standId, manager);
            if (destination.propertyId !== (await this.getPropertyId(manager, hunt.standId))) {
                throw new BadRequestException('A sit can’t move to another property.');
            }
        }
        return changes;
    }

    private async getPropertyId(manager: EntityManager, standId: string): Promise<string> {
        const stand = await this.standService.getEntity(manager, standId);
        return stand.propertyId;
    }
}
