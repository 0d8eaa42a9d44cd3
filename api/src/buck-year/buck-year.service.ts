import { Injectable } from '@nestjs/common';
import { validateEstimateRange } from '@leeside/core/validation';
import { getPhotoPath } from '@leeside/core/vault';
import { Any, type EntityManager } from 'typeorm';
import { BuckService } from '../buck/buck.service';
import { VaultRecordService } from '../buck/vault-record.service';
import { PhotoEntity } from '../photo/interfaces/photo.entity';
import { CREATION_ORDER } from '../record/interfaces/record.entity';
import { assertValid } from '../record/record.exceptions';
import type { Scope } from '../record/record.service';
import { BuckYearDto } from './interfaces/buck-year.dto';
import { BuckYearEntity } from './interfaces/buck-year.entity';
import type { BuckYearInput } from './interfaces/buck-year.input';

@Injectable()
export class BuckYearService extends VaultRecordService<
    BuckYearEntity,
    BuckYearInput,
    BuckYearDto
> {
    constructor(private readonly buckService: BuckService) {
        super(BuckYearEntity, 'year');
    }

    async listBuckYears(
        userId: string,
        buckId?: string,
        manager = this.dataSource.manager
    ): Promise<BuckYearDto[]> {
        if (buckId) await this.buckService.getOwnEntity({ manager, userId }, buckId);
        const buckYears = await manager.find(BuckYearEntity, {
            where: buckId ? { buckId } : { userId },
            order: CREATION_ORDER,
        });
        return this.buildDtos(manager, buckYears);
    }

    protected async buildDto(manager: EntityManager, buckYear: BuckYearEntity) {
        const [dto] = await this.buildDtos(manager, [buckYear]);
        return dto;
    }

    protected async prepareInsert(scope: Scope, fields: BuckYearInput) {
        await this.buckService.getOwnEntity(scope, fields.buckId);
        assertValid(validateEstimateRange(fields));
        return { ...fields, userId: scope.userId };
    }

    protected async prepareUpdate(
        scope: Scope,
        buckYear: BuckYearEntity,
        changes: Partial<BuckYearInput>
    ) {
        const {
            buckId,
            estScore = buckYear.estScore,
            estLow = buckYear.estLow,
            estHigh = buckYear.estHigh,
        } = changes;
        if (buckId) await this.buckService.getOwnEntity(scope, buckId);
        assertValid(validateEstimateRange({ estScore, estLow, estHigh }));
        return changes;
    }

    private async buildDtos(manager: EntityManager, buckYears: BuckYearEntity[]) {
        const dtosById = new Map(
            buckYears.map((buckYear) => [buckYear.id, new BuckYearDto(buckYear, [])])
        );
        const photos = await manager.find(PhotoEntity, {
            where: { buckYearId: Any([...dtosById.keys()]) },
            order: CREATION_ORDER,
        });
        for (const { id, buckYearId } of photos) {
            dtosById.get(buckYearId)?.photoPaths.push(getPhotoPath(id));
        }
        return [...dtosById.values()];
    }
}
