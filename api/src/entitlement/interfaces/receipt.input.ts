import type { FieldRule } from '@leeside/core/validation';
import { TextField } from '../../http/field.decorators';

const validateReceipt: FieldRule = (value) =>
    typeof value === 'string' && value !== '' ? undefined : 'The purchase receipt is missing.';

export class ReceiptInput {
    @TextField(validateReceipt)
    receipt!: string;
}
