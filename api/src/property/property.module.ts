import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccessModule } from '../access/access.module';
import { EntitlementModule } from '../entitlement/entitlement.module';
import { WriteModule } from '../write/write.module';
import { PropertyEntity } from './interfaces/property.entity';
import { PropertyController } from './property.controller';
import { PropertyService } from './property.service';

@Module({
    imports: [
        TypeOrmModule.forFeature([PropertyEntity]),
        AccessModule,
        EntitlementModule,
        WriteModule,
    ],
    controllers: [PropertyController],
    providers: [PropertyService],
    exports: [PropertyService],
})
export class PropertyModule {}
