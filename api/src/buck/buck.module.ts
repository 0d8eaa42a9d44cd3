import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { PhotoFileModule } from '../photo-file/photo-file.module';
import { WriteModule } from '../write/write.module';
import { BuckController } from './buck.controller';
import { BuckService } from './buck.service';
import { BuckEntity } from './interfaces/buck.entity';

@Module({
    imports: [TypeOrmModule.forFeature([BuckEntity]), PhotoFileModule, WriteModule],
    controllers: [BuckController],
    providers: [BuckService],
    exports: [BuckService],
})
export class BuckModule {}
