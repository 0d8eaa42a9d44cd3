import { Injectable } from '@nestjs/common';
import { getAcres, getCentroid } from '@leeside/core/geo';
import {
    DEFAULT_LIGHT_OFFSET_MINUTES,
    type Polygon,
    type VersionedRecord,
} from '@leeside/core/model';
import { normalizeRutRegion, validateRutRegion } from '@leeside/core/rut';
import { find as findTimeZones } from 'geo-tz';
import { AccessService } from '../access/access.service';
import { generateCode } from '../auth/code';
import { EntitlementService } from '../entitlement/entitlement.service';
import { MembershipEntity } from '../membership/interfaces/membership.entity';
import { CREATION_ORDER } from '../record/interfaces/record.entity';
import { assertValid } from '../record/record.exceptions';
import { RecordService, type Scope } from '../record/record.service';
import { PropertyDto } from './interfaces/property.dto';
import { PropertyEntity } from './interfaces/property.entity';
import type { PropertyInput } from './interfaces/property.input';

function deriveBoundaryColumns(boundary: Polygon): Pick<PropertyEntity, 'acres' | 'timeZone'> {
    const { lat, lon } = getCentroid(boundary);
    return { acres: getAcres(boundary), timeZone: findTimeZones(lat, lon)[0] };
}

/** Refuses a new region that is not in the state, and drops the old one when the state changes. */
function deriveRutRegion(
    current: Pick<PropertyEntity, 'state' | 'rutRegion'>,
    { state = current.state, rutRegion = current.rutRegion }: Partial<PropertyInput>
): string | null {
    if (rutRegion === current.rutRegion) return normalizeRutRegion(state, rutRegion);
    assertValid(validateRutRegion(state, rutRegion));
    return rutRegion;
}

@Injectable()
export class PropertyService extends RecordService<PropertyEntity, PropertyInput, PropertyDto> {
    constructor(
        private readonly accessService: AccessService,
        private readonly entitlementService: EntitlementService
    ) {
        super(PropertyEntity, 'property');
    }

    async listProperties(
        userId: string,
        manager = this.dataSource.manager
    ): Promise<PropertyDto[]> {
        const properties = await manager
            .createQueryBuilder(PropertyEntity, 'property')
            .innerJoin(MembershipEntity, 'membership', 'membership.propertyId = property.id')
            .where('membership.userId = :userId', { userId })
            .setFindOptions({ order: CREATION_ORDER })
            .getMany();
        return properties.map(
            (property) =>
                new PropertyDto(property, property.ownerId === userId ? 'owner' : 'member')
        );
    }

    protected async authorizeRead({ manager, userId }: Scope, property: PropertyEntity) {
        const { role } = await this.accessService.authorize(manager, userId, property.id, 'read');
        return new PropertyDto(property, role);
    }

    protected async authorizeChange({ manager, userId }: Scope, property: PropertyEntity) {
        await this.accessService.authorizeWrite(manager, userId, property.id, 'manage');
    }

    protected async prepareInsert({ manager, userId }: Scope, fields: PropertyInput) {
        const ownedCount = await manager.countBy(PropertyEntity, { ownerId: userId });
        await this.entitlementService.assertWithinLimit(manager, userId, 'properties', ownedCount);
        return {
            minutesBeforeSunrise: DEFAULT_LIGHT_OFFSET_MINUTES,
            minutesAfterSunset: DEFAULT_LIGHT_OFFSET_MINUTES,
            ...fields,
            ...deriveBoundaryColumns(fields.boundary),
            rutRegion: deriveRutRegion({ state: fields.state, rutRegion: null }, fields),
            ownerId: userId,
            inviteCode: generateCode(),
        };
    }

    /** Stands that a new boundary leaves outside are kept, so a slip in drawing loses nothing. */
    protected prepareUpdate(
        _scope: Scope,
        property: PropertyEntity,
        changes: Partial<PropertyInput>
    ) {
        return {
            ...changes,
            ...(changes.boundary && deriveBoundaryColumns(changes.boundary)),
            rutRegion: deriveRutRegion(property, changes),
        };
    }

    protected override async insertEntity(
        scope: Scope,
        columns: Partial<PropertyEntity> & VersionedRecord
    ) {
        await super.insertEntity(scope, columns);
        await scope.manager.insert(MembershipEntity, {
            propertyId: columns.id,
            userId: scope.userId,
            role: 'owner',
        });
    }
}
