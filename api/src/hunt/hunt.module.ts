import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccessModule } from '../access/access.module';
import { StandModule } from '../stand/stand.module';
import { WriteModule } from '../write/write.module';
import { HuntController } from './hunt.controller';
import { HuntService } from './hunt.service';
import { HuntEntity } from './interfaces/hunt.entity';

@Module({
    imports: [TypeOrmModule.forFeature([HuntEntity]), AccessModule, StandModule, WriteModule],
    controllers: [HuntController],
    providers: [HuntService],
    exports: [HuntService],
})
export class HuntModule {}
