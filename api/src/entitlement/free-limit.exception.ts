import { HttpException, HttpStatus } from '@nestjs/common';
import { LIMIT_MESSAGES, type LimitName } from '@leeside/core/limits';

export class FreeLimitException extends HttpException {
    constructor(limit: LimitName) {
        super({ message: LIMIT_MESSAGES[limit], limit }, HttpStatus.PAYMENT_REQUIRED);
    }
}
