import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccessModule } from '../access/access.module';
import { WriteModule } from '../write/write.module';
import { FeatureController } from './feature.controller';
import { FeatureService } from './feature.service';
import { FeatureEntity } from './interfaces/feature.entity';

@Module({
    imports: [TypeOrmModule.forFeature([FeatureEntity]), AccessModule, WriteModule],
    controllers: [FeatureController],
    providers: [FeatureService],
    exports: [FeatureService],
})
export class FeatureModule {}
