import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { CREATION_ORDER } from '../record/interfaces/record.entity';
import type { Scope } from '../record/record.service';
import { BuckDto } from './interfaces/buck.dto';
import { BuckEntity } from './interfaces/buck.entity';
import type { BuckInput } from './interfaces/buck.input';
import { VaultRecordService } from './vault-record.service';

@Injectable()
export class BuckService extends VaultRecordService<BuckEntity, BuckInput, BuckDto> {
    constructor() {
        super(BuckEntity, 'buck');
    }

    async listBucks(userId: string, manager = this.dataSource.manager): Promise<BuckDto[]> {
        const bucks = await manager.find(BuckEntity, { where: { userId }, order: CREATION_ORDER });
        return bucks.map((buck) => new BuckDto(buck));
    }

    protected buildDto(_manager: EntityManager, buck: BuckEntity) {
        return new BuckDto(buck);
    }

    protected prepareInsert({ userId }: Scope, fields: BuckInput) {
        return Promise.resolve({ ...fields, userId });
    }

    protected prepareUpdate(_scope: Scope, _buck: BuckEntity, changes: Partial<BuckInput>) {
        return changes;
    }
}
