import path from 'node:path';

export const DEV_DIRECTORY = path.resolve(__dirname, '..');
export const ROOT_DIRECTORY = path.resolve(DEV_DIRECTORY, '..');
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data');
/** npm runs scripts in the repository root, and passes the caller's directory as `INIT_CWD`. */
export const CALLER_DIRECTORY = process.env.INIT_CWD ?? process.cwd();
