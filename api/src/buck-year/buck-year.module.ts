import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { BuckModule } from '../buck/buck.module';
import { PhotoFileModule } from '../photo-file/photo-file.module';
import { WriteModule } from '../write/write.module';
import { BuckYearController } from './buck-year.controller';
import { BuckYearService } from './buck-year.service';
import { BuckYearEntity } from './interfaces/buck-year.entity';

@Module({
    imports: [TypeOrmModule.forFeature([BuckYearEntity]), BuckModule, PhotoFileModule, WriteModule],
    controllers: [BuckYearController],
    providers: [BuckYearService],
    exports: [BuckYearService],
})
export class BuckYearModule {}
