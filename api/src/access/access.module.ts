import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { MembershipEntity } from '../membership/interfaces/membership.entity';
import { PropertyEntity } from '../property/interfaces/property.entity';
import { AccessService } from './access.service';

@Module({
    imports: [TypeOrmModule.forFeature([PropertyEntity, MembershipEntity])],
    providers: [AccessService],
    exports: [AccessService],
})
export class AccessModule {}
