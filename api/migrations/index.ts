import { CreateAccounts1799300000000 } from './1799300000000-create-accounts';
import { CreateWriteHistory1799300001000 } from './1799300001000-create-write-history';
import { CreateProperties1799300002000 } from './1799300002000-create-properties';
import { CreateWeatherCache1799400001000 } from './1799400001000-create-weather-cache';
import { CreateScoutingRuns1799400002000 } from './1799400002000-create-scouting-runs';
import { CreateVault1799500000000 } from './1799500000000-create-vault';
import { CreateClaims1799600000000 } from './1799600000000-create-claims';

export const MIGRATIONS = [
    CreateAccounts1799300000000,
    CreateWriteHistory1799300001000,
    CreateProperties1799300002000,
    CreateWeatherCache1799400001000,
    CreateScoutingRuns1799400002000,
    CreateVault1799500000000,
    CreateClaims1799600000000,
];
