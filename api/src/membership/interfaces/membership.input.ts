import { normalizeCode, validateCode } from '@leeside/core/validation';
import { TextField } from '../../http/field.decorators';

export class JoinInput {
    @TextField(validateCode, { normalize: normalizeCode })
    code!: string;
}
