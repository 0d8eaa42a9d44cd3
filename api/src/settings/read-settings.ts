import type { ConfigService } from '@nestjs/config';
import type { ObjectSchema } from 'joi';

export class SettingsError extends Error {}

/** Reads and validates the settings that `schema` names. An empty value counts as unset. */
export function readSettings<Settings>(
    config: ConfigService,
    schema: ObjectSchema<Settings>
): Settings {
    const names = Object.keys(schema.describe().keys as object);
    const values = names.map((name) => [name, config.get<string>(name) || undefined]);
    const result = schema.validate(Object.fromEntries(values), { abortEarly: false });
    if (result.error) throw new SettingsError(`Invalid settings: ${result.error.message}`);
    return result.value;
}
