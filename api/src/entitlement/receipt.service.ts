import {
    BadRequestException,
    ForbiddenException,
    Inject,
    Injectable,
    Logger,
    ServiceUnavailableException,
} from '@nestjs/common';
import type { Entitlement } from '@leeside/core/model';
import type { EntityManager } from 'typeorm';
import type { UserDto } from '../user/interfaces/user.dto';
import { UserService } from '../user/user.service';
import { WriteService } from '../write/write.service';
import { EntitlementEntity } from './interfaces/entitlement.entity';
import { RECEIPT_VERIFIER, type ReceiptVerifier } from './receipt-verifier';

const OTHER_ACCOUNT_MESSAGE = 'That purchase belongs to another Leeside account.';

@Injectable()
export class ReceiptService {
    private readonly logger = new Logger(ReceiptService.name);

    constructor(
        @Inject(RECEIPT_VERIFIER) private readonly verifier: ReceiptVerifier | null,
        private readonly userService: UserService,
        private readonly writeService: WriteService
    ) {}

    /** Stores what the store reports, so a repeat is harmless and needs no idempotency key. */
    async redeemReceipt(userId: string, receipt: string): Promise<UserDto> {
        const entitlement = await this.verifyReceipt(receipt);
        if (entitlement.userId !== userId) throw new ForbiddenException(OTHER_ACCOUNT_MESSAGE);
        return this.writeService.runWithUserLock(userId, async (manager) => {
            await this.storeEntitlement(manager, entitlement);
            return this.userService.getUser(manager, userId);
        });
    }

    private async verifyReceipt(receipt: string): Promise<Entitlement> {
        if (!this.verifier)
            throw new BadRequestException('Subscriptions are not on sale in this build.');
        const entitlement = await this.verifier.verifyReceipt(receipt).catch((error: unknown) => {
            this.logger.error(error);
            throw new ServiceUnavailableException('The store is not answering. Try again soon.');
        });
        if (!entitlement) throw new BadRequestException('That purchase could not be verified.');
        return entitlement;
    }

    private async storeEntitlement(
        manager: EntityManager,
        entitlement: Entitlement
    ): Promise<void> {
        const { originalTransactionId, userId, productId, status } = entitlement;
        const expiresAt = new Date(entitlement.expiresAt);
        const stored = await manager.findOneBy(EntitlementEntity, { originalTransactionId });
        if (stored && stored.userId !== userId) throw new ForbiddenException(OTHER_ACCOUNT_MESSAGE);
        // A receipt from before a refund must not restore the refunded period.
        if (stored?.status === 'revoked' && expiresAt <= stored.expiresAt) return;
        const fields = { userId, productId, status, expiresAt };
        if (stored) {
            await manager.update(EntitlementEntity, { originalTransactionId }, fields);
        } else {
            // `save` would overwrite a row that another user has just committed. An insert fails
            // on the primary key, and the retried transaction then sees that row.
            await manager.insert(EntitlementEntity, { originalTransactionId, ...fields });
        }
    }
}
