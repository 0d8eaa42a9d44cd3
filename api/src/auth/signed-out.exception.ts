import { UnauthorizedException } from '@nestjs/common';

export class SignedOutException extends UnauthorizedException {
    constructor() {
        super('You are signed out. Sign in to continue.');
    }
}
