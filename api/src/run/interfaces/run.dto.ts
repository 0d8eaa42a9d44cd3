import {
    RUN_STAGES,
    RUN_STATUSES,
    type RunStage,
    type RunStatus,
    type RunSummary,
    type ScoutingRun,
} from '@leeside/core/model';
import { ApiProperty } from '@nestjs/swagger';
import { ForecastDto } from '../../weather/interfaces/forecast.dto';
import type { RunEntity } from './run.entity';

export class RunSummaryDto implements RunSummary {
    @ApiProperty() id: string;
    @ApiProperty() propertyId: string;
    @ApiProperty({ type: String, nullable: true }) userId: string | null;
    @ApiProperty({ enum: RUN_STATUSES }) status: RunStatus;
    @ApiProperty({ enum: RUN_STAGES, nullable: true }) stage: RunStage | null;
    @ApiProperty() startedAt: string;
    @ApiProperty({ type: String, nullable: true }) finishedAt: string | null;
    @ApiProperty({ type: String, nullable: true }) failureReason: string | null;
    @ApiProperty({ type: [String] }) notices: string[];
    @ApiProperty({ type: [String] }) sources: string[];
    @ApiProperty({ type: String, nullable: true }) inputsDigest: string | null;

    constructor(run: Pick<RunEntity, keyof RunSummary>) {
        this.id = run.id;
        this.propertyId = run.propertyId;
        this.userId = run.userId;
        this.status = run.status;
        this.stage = run.stage;
        this.startedAt = run.startedAt.toISOString();
        this.finishedAt = run.finishedAt?.toISOString() ?? null;
        this.failureReason = run.failureReason;
        this.notices = run.notices;
        this.sources = run.sources;
        this.inputsDigest = run.inputsDigest;
    }
}

export class RunDto extends RunSummaryDto implements ScoutingRun {
    @ApiProperty({ type: ForecastDto, nullable: true }) weatherSnapshot: ForecastDto | null;

    constructor(run: RunEntity) {
        super(run);
        this.weatherSnapshot = run.weatherSnapshot;
    }
}
