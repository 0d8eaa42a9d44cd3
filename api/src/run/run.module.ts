import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module';
import { EntitlementModule } from '../entitlement/entitlement.module';
import { WriteModule } from '../write/write.module';
import { RunProcessingModule } from './processing/processing.module';
import { RunCellService } from './run-cell.service';
import { RunController } from './run.controller';
import { RunService } from './run.service';

@Module({
    imports: [RunProcessingModule, AccessModule, EntitlementModule, WriteModule],
    controllers: [RunController],
    providers: [RunService, RunCellService],
    exports: [RunService],
})
export class RunModule {}
