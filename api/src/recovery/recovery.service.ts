import {
    BadRequestException,
    Injectable,
    Logger,
    type OnModuleDestroy,
    ServiceUnavailableException,
} from '@nestjs/common';
import { MINUTE_MS } from '@leeside/core/time';
import { formatCode, RECOVERY_CODE_LIFETIME_MINUTES } from '@leeside/core/validation';
import { DataSource, LessThan, MoreThan } from 'typeorm';
import { generateCode } from '../auth/code';
import type { AuthDto } from '../auth/interfaces/auth.dto';
import { hashSecret, verifySecret } from '../auth/secrets';
import { SessionService } from '../auth/session.service';
import { MailService } from '../mail/mail.service';
import { UserEntity } from '../user/interfaces/user.entity';
import { WriteService } from '../write/write.service';
import { RecoveryCodeEntity } from './interfaces/recovery-code.entity';
import type { RecoveryInput } from './interfaces/recovery.input';

const MAX_ATTEMPT_COUNT = 5;
const WRONG_CODE_MESSAGE = 'That code is wrong or has expired. Check it, or ask for a new one.';

@Injectable()
export class RecoveryService implements OnModuleDestroy {
    private readonly logger = new Logger(RecoveryService.name);
    private readonly pendingDeliveries = new Set<Promise<void>>();

    constructor(
        private readonly dataSource: DataSource,
        private readonly mailService: MailService,
        private readonly sessionService: SessionService,
        private readonly writeService: WriteService
    ) {}

    async onModuleDestroy(): Promise<void> {
        await Promise.all(this.pendingDeliveries);
    }

    /** Works in the background, so no reply or delay reveals whether `email` is registered. */
    requestCode(email: string): void {
        if (!this.mailService.isConfigured) {
            throw new ServiceUnavailableException('This server is not set up to send e-mail.');
        }
        const delivery = this.deliverCode(email)
            .catch((error: unknown) => this.logger.error(error))
            .finally(() => this.pendingDeliveries.delete(delivery));
        this.pendingDeliveries.add(delivery);
    }

    /** Sets the password, signs every device out, and signs the caller in. */
    async redeemCode({ email, code, password }: RecoveryInput): Promise<AuthDto> {
        const storedCode = await this.reserveAttempt(email);
        const isMatch = await verifySecret(code, storedCode?.codeHash);
        if (!storedCode || !isMatch) throw new BadRequestException(WRONG_CODE_MESSAGE);

        const { userId, codeHash } = storedCode;
        const passwordHash = await hashSecret(password);
        return this.writeService.runWithUserLock(userId, async (manager) => {
            const { affected } = await manager.delete(RecoveryCodeEntity, { userId, codeHash });
            if (affected === 0) throw new BadRequestException(WRONG_CODE_MESSAGE);
            await manager.update(UserEntity, userId, { passwordHash });
            await this.sessionService.endAllSessions(manager, userId);
            return this.sessionService.startSession(manager, userId);
        });
    }

    private async deliverCode(email: string): Promise<void> {
        const { manager } = this.dataSource;
        const user = await manager.findOneBy(UserEntity, { email });
        if (!user) return;
        const code = generateCode();
        const storedCode: RecoveryCodeEntity = {
            userId: user.id,
            codeHash: await hashSecret(code),
            attemptCount: 0,
            expiresAt: new Date(Date.now() + RECOVERY_CODE_LIFETIME_MINUTES * MINUTE_MS),
        };
        await manager.upsert(RecoveryCodeEntity, storedCode, ['userId']);
        await this.mailService.sendMessage({
            to: email,
            subject: 'Your Leeside sign-in code',
            text: [
                `Your Leeside sign-in code is ${formatCode(code)}`,
                `It works once, in the next ${RECOVERY_CODE_LIFETIME_MINUTES} minutes.`,
                'If you did not ask for it, ignore this message. Your password has not changed.',
            ].join('\n\n'),
        });
    }

    /** Counts an attempt atomically, and returns the code only if the attempt is allowed. */
    private async reserveAttempt(email: string): Promise<RecoveryCodeEntity | null> {
        const { manager } = this.dataSource;
        const user = await manager.findOneBy(UserEntity, { email });
        if (!user) return null;
        const { affected } = await manager.increment(
            RecoveryCodeEntity,
            {
                userId: user.id,
                attemptCount: LessThan(MAX_ATTEMPT_COUNT),
                expiresAt: MoreThan(new Date()),
            },
            'attemptCount',
            1
        );
        return affected ? manager.findOneBy(RecoveryCodeEntity, { userId: user.id }) : null;
    }
}
