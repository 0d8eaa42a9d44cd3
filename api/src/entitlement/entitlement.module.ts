import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { EntitlementService } from './entitlement.service';
import { EntitlementEntity } from './interfaces/entitlement.entity';

@Module({
    imports: [TypeOrmModule.forFeature([EntitlementEntity])],
    providers: [EntitlementService],
    exports: [EntitlementService],
})
export class EntitlementModule {}
