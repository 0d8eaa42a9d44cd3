import { type DynamicModule, Module } from '@nestjs/common';
import { UserModule } from '../user/user.module';
import { WriteModule } from '../write/write.module';
import { RECEIPT_VERIFIER, type ReceiptVerifier } from './receipt-verifier';
import { ReceiptController } from './receipt.controller';
import { ReceiptService } from './receipt.service';

@Module({
    imports: [UserModule, WriteModule],
    controllers: [ReceiptController],
    providers: [ReceiptService],
})
export class ReceiptModule {
    static register(verifier: ReceiptVerifier | null = null): DynamicModule {
        return {
            module: ReceiptModule,
            providers: [{ provide: RECEIPT_VERIFIER, useValue: verifier }],
        };
    }
}
