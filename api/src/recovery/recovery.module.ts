import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AuthModule } from '../auth/auth.module';
import { MailModule } from '../mail/mail.module';
import { ThrottleModule } from '../throttle/throttle.module';
import { WriteModule } from '../write/write.module';
import { RecoveryCodeEntity } from './interfaces/recovery-code.entity';
import { RecoveryController } from './recovery.controller';
import { RecoveryService } from './recovery.service';

@Module({
    imports: [
        TypeOrmModule.forFeature([RecoveryCodeEntity]),
        AuthModule,
        MailModule,
        ThrottleModule,
        WriteModule,
    ],
    controllers: [RecoveryController],
    providers: [RecoveryService],
})
export class RecoveryModule {}
