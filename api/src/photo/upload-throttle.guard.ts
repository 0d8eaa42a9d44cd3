import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import type { AuthenticatedRequest } from '../auth/decorators';
import { ThrottleService } from '../throttle/throttle.service';

/** Guards run before interceptors, so a throttled upload is neither buffered nor decoded. */
@Injectable()
export class UploadThrottleGuard implements CanActivate {
    constructor(private readonly throttleService: ThrottleService) {}

    async canActivate(context: ExecutionContext): Promise<boolean> {
        const { user } = context.switchToHttp().getRequest<AuthenticatedRequest>();
        await this.throttleService.countAttempt({ photoUploadByUser: user.id });
        return true;
    }
}
