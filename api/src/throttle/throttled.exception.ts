import { HttpException, HttpStatus } from '@nestjs/common';
import { formatCount } from '@leeside/core/units';

export class ThrottledException extends HttpException {
    constructor(readonly retryAfterSeconds: number) {
        const delay = formatCount(Math.ceil(retryAfterSeconds / 60), 'minute');
        super(`Too many tries. Wait ${delay} and try again.`, HttpStatus.TOO_MANY_REQUESTS);
    }
}
