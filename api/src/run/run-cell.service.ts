import { findWeatherHour } from '@leeside/core/score';
import { getHourConditions } from '@leeside/core/terrain';
import { floorToHour } from '@leeside/core/time';
import { Injectable, NotFoundException } from '@nestjs/common';
import type { RunCellDto } from './interfaces/run-cell.dto';
import type { ListCellsInput } from './interfaces/run.input';
import { EnginePool } from './engine-pool';
import { RunService } from './run.service';

/** Presents a run's binary as per-cell records. */
@Injectable()
export class RunCellService {
    constructor(
        private readonly runService: RunService,
        private readonly enginePool: EnginePool
    ) {}

    /** Scores the cells for the hour in which the run started, from its weather snapshot. */
    async listCells(userId: string, runId: string, input: ListCellsInput): Promise<RunCellDto[]> {
        const run = await this.runService.getRun(userId, runId);
        const bytes = await this.runService.getTerrainBytes(run);
        const hourStartMs = floorToHour(Date.parse(run.startedAt));
        const weatherHour = findWeatherHour(run.weatherSnapshot, hourStartMs);
        const conditions = getHourConditions(hourStartMs, weatherHour);
        const cells = await this.enginePool.listCells({ ...input, bytes, conditions });
        if (!cells) throw new NotFoundException('These results can’t be read. Run scouting again.');
        return cells;
    }
}
