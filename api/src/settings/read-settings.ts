import type { ConfigService } from '@nestjs/config';
import type { ObjectSchema } from 'joi';
import type { Environment } from './settings.module';

export class SettingsError extends Error {}

/** Reads and validates the settings that `schema` names. An empty value counts as unset. */
function validateSettings<Settings>(
    schema: ObjectSchema<Settings>,
    readValue: (name: string) => string | undefined
): Settings {
    const names = Object.keys(schema.describe().keys as object);
    const values = names.map((name) => [name, readValue(name) || undefined]);
    const result = schema.validate(Object.fromEntries(values), { abortEarly: false });
    if (result.error) throw new SettingsError(`Invalid settings: ${result.error.message}`);
    return result.value;
}

export function readSettings<Settings>(
    config: ConfigService,
    schema: ObjectSchema<Settings>
): Settings {
    return validateSettings(schema, (name) => config.get<string>(name));
}

/** The counterpart of `readSettings` for code that runs before a `ConfigService` exists. */
export function parseSettings<Settings>(
    environment: Environment,
    schema: ObjectSchema<Settings>
): Settings {
    return validateSettings(schema, (name) => environment[name]);
}
