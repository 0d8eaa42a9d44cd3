import { SettingsError } from './read-settings';

/** Prints a settings error without its stack trace, since its message says what to correct. */
export function exitOnStartupError(error: unknown): never {
    console.error(error instanceof SettingsError ? error.message : error);
    process.exit(1);
}
