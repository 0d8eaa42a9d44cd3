import { Module } from '@nestjs/common';
import { EntitlementModule } from '../entitlement/entitlement.module';
import { MapController } from './map.controller';
import { MapService } from './map.service';

@Module({
    imports: [EntitlementModule],
    controllers: [MapController],
    providers: [MapService],
})
export class MapModule {}
