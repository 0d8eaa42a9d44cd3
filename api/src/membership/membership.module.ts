import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccessModule } from '../access/access.module';
import { PropertyModule } from '../property/property.module';
import { ThrottleModule } from '../throttle/throttle.module';
import { WriteModule } from '../write/write.module';
import { MembershipEntity } from './interfaces/membership.entity';
import { MembershipController } from './membership.controller';
import { MembershipService } from './membership.service';

@Module({
    imports: [
        TypeOrmModule.forFeature([MembershipEntity]),
        AccessModule,
        PropertyModule,
        ThrottleModule,
        WriteModule,
    ],
    controllers: [MembershipController],
    providers: [MembershipService],
    exports: [MembershipService],
})
export class MembershipModule {}
