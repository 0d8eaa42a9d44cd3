import { applyDecorators } from '@nestjs/common';
import { ApiProperty, type ApiPropertyOptions } from '@nestjs/swagger';
import { type FieldRule, isTimestamp } from '@leeside/core/validation';
import { Transform } from 'class-transformer';
import { isObject, isUUID, ValidateBy, ValidateIf } from 'class-validator';

export interface FieldOptions {
    /** The field may be omitted. */
    isOptional?: boolean;
    /** The field may be omitted or null. */
    isNullable?: boolean;
    /** OpenAPI details that the TypeScript type does not supply. */
    schema?: ApiPropertyOptions;
}

/** Declares an input field that `rule` validates, and documents it in OpenAPI. */
export function Field(rule: FieldRule, options: FieldOptions = {}): PropertyDecorator {
    const { isNullable = false, isOptional = isNullable, schema } = options;
    const isAbsent = (value: unknown) =>
        (isOptional && value === undefined) || (isNullable && value === null);
    return applyDecorators(
        ApiProperty({
            ...schema,
            required: !isOptional,
            nullable: isNullable,
        } as ApiPropertyOptions),
        ValidateIf((_input, value) => !isAbsent(value)),
        ValidateBy({
            name: 'fieldRule',
            validator: {
                validate: (value) => rule(value) === undefined,
                defaultMessage: (validation) => rule(validation?.value) ?? '',
            },
        })
    );
}

/** Declares a string field, which is trimmed unless `normalize` says otherwise. */
export function TextField(
    rule: FieldRule,
    options: FieldOptions & { normalize?: (text: string) => string } = {}
): PropertyDecorator {
    const { normalize = (text) => text.trim() } = options;
    return applyDecorators(
        Transform(({ value }: { value: unknown }) =>
            typeof value === 'string' ? normalize(value) : value
        ),
        Field(rule, { schema: { type: String }, ...options })
    );
}

/** Declares a UUID field. `noun` names the kind of record in the error message. */
export function IdField(noun: string, options: FieldOptions = {}): PropertyDecorator {
    const rule: FieldRule = (value) =>
        isUUID(value, 'loose') ? undefined : `The ${noun} id is missing or not valid.`;
    return TextField(rule, {
        normalize: (text) => text.toLowerCase(),
        schema: { type: String, format: 'uuid' },
        ...options,
    });
}

/** Also accepts lower case, a space in place of `T`, and an offset such as `-0600` or `-06`. */
function parseTimestamp(value: unknown): Date | undefined {
    if (typeof value !== 'string') return undefined;
    const timestamp = value
        .trim()
        .toUpperCase()
        .replace(' ', 'T')
        .replace(/([+-]\d\d)(\d\d)?$/, (_, hours: string, minutes = '00') => `${hours}:${minutes}`);
    return isTimestamp(timestamp) ? new Date(timestamp) : undefined;
}

/** Declares a field that is sent as an ISO 8601 instant and parsed into a `Date`. */
export function DateField(noun: string): PropertyDecorator {
    const rule: FieldRule = (value) =>
        value instanceof Date ? undefined : `The ${noun} must be a date and time with a time zone.`;
    return applyDecorators(
        Transform(({ value }: { value: unknown }) => parseTimestamp(value) ?? value),
        Field(rule, { schema: { type: Date } })
    );
}

/** Declares a field whose value is one of the kebab-case `choices`. */
export function ChoiceField(noun: string, choices: readonly string[]): PropertyDecorator {
    const rule: FieldRule = (value) =>
        choices.includes(value as string) ? undefined : `Choose a ${noun}: ${choices.join(', ')}.`;
    return TextField(rule, {
        normalize: (text) => text.trim().toLowerCase().replace(/[ _]/g, '-'),
        schema: { type: String, enum: [...choices] },
    });
}

/** Declares an object field. Members other than `keys` are dropped, so they are never stored. */
export function ObjectField(
    rule: FieldRule,
    keys: readonly string[],
    options: FieldOptions = {}
): PropertyDecorator {
    return applyDecorators(
        Transform(({ value }: { value: unknown }) =>
            isObject(value)
                ? Object.fromEntries(Object.entries(value).filter(([key]) => keys.includes(key)))
                : value
        ),
        Field(rule, { schema: { type: Object }, ...options })
    );
}

export function GeometryField(rule: FieldRule): PropertyDecorator {
    return ObjectField(rule, ['type', 'coordinates'], {
        schema: { type: Object, description: 'A GeoJSON geometry.' },
    });
}
