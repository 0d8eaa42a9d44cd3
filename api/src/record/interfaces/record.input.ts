import type { Type } from '@nestjs/common';
import { IntersectionType, PartialType } from '@nestjs/swagger';
import { type FieldRule, isIntegerInRange } from '@leeside/core/validation';
import { Field, IdField } from '../../http/field.decorators';

const validateVersion: FieldRule = (value) =>
    isIntegerInRange(value, 0, Number.MAX_SAFE_INTEGER)
        ? undefined
        : 'An edit must carry the version that it was based on.';

class ClientIdInput {
    @IdField('record', { isOptional: true })
    id?: string;
}

class VersionInput {
    @Field(validateVersion)
    version!: number;
}

export class PropertyFilterInput {
    @IdField('property', { isOptional: true })
    propertyId?: string;
}

export type CreateInput<Fields> = Fields & ClientIdInput;
export type UpdateInput<Fields> = Partial<Fields> & VersionInput;

/** Derives the body of a POST: the fields, and an optional client-made `id`. */
export function CreateInputType<Fields>(fields: Type<Fields>) {
    return IntersectionType(ClientIdInput, fields) as Type<CreateInput<Fields>>;
}

/** Derives the body of a PUT: `version`, and any of the fields. */
export function UpdateInputType<Fields>(fields: Type<Fields>) {
    const changes = PartialType(fields, { skipNullProperties: false });
    return IntersectionType(VersionInput, changes) as Type<UpdateInput<Fields>>;
}
