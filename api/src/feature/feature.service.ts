import { Injectable } from '@nestjs/common';
import { getEditPermission } from '@leeside/core/access';
import { validateFeatureGeometry } from '@leeside/core/geo';
import { Any, type EntityManager } from 'typeorm';
import { AccessService } from '../access/access.service';
import { CREATION_ORDER } from '../record/interfaces/record.entity';
import { assertValid } from '../record/record.exceptions';
import { RecordService, type Scope } from '../record/record.service';
import { FeatureDto } from './interfaces/feature.dto';
import { FeatureEntity } from './interfaces/feature.entity';
import type { FeatureInput } from './interfaces/feature.input';

@Injectable()
export class FeatureService extends RecordService<FeatureEntity, FeatureInput, FeatureDto> {
    constructor(private readonly accessService: AccessService) {
        super(FeatureEntity, 'trail or zone');
    }

    async listFeatures(userId: string, propertyId?: string): Promise<FeatureDto[]> {
        const { manager } = this.dataSource;
        const ids = await this.accessService.listReadablePropertyIds(manager, userId, propertyId);
        return this.listByProperties(manager, ids);
    }

    /** The caller has checked access to `propertyIds`. */
    async listByProperties(manager: EntityManager, propertyIds: string[]): Promise<FeatureDto[]> {
        const features = await manager.find(FeatureEntity, {
            where: { propertyId: Any(propertyIds) },
            order: CREATION_ORDER,
        });
        return features.map((feature) => new FeatureDto(feature));
    }

    protected async authorizeRead({ manager, userId }: Scope, feature: FeatureEntity) {
        await this.accessService.authorize(manager, userId, feature.propertyId, 'read');
        return new FeatureDto(feature);
    }

    protected async authorizeChange({ manager, userId }: Scope, feature: FeatureEntity) {
        const permission = getEditPermission(userId, feature.userId);
        await this.accessService.authorizeWrite(manager, userId, feature.propertyId, permission);
    }

    protected async prepareInsert({ manager, userId }: Scope, fields: FeatureInput) {
        await this.accessService.authorizeWrite(manager, userId, fields.propertyId, 'contribute');
        assertValid(validateFeatureGeometry(fields.kind, fields.geometry));
        return { ...fields, userId };
    }

    protected async prepareUpdate(
        { manager, userId }: Scope,
        feature: FeatureEntity,
        changes: Partial<FeatureInput>
    ) {
        const {
            propertyId = feature.propertyId,
            kind = feature.kind,
            geometry = feature.geometry,
        } = changes;
        if (propertyId !== feature.propertyId) {
            await this.accessService.authorizeWrite(manager, userId, propertyId, 'contribute');
        }
        assertValid(validateFeatureGeometry(kind, geometry));
        return changes;
    }
}
