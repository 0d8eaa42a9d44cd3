import { createHash } from 'node:crypto';
import { BadRequestException, createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { AuthenticatedRequest } from '../auth/decorators';

const MAX_KEY_LENGTH = 255;

export interface WriteContext {
    userId: string;
    idempotency?: { key: string; requestDigest: string };
}

/** `version` is left out, because a client may rebase a queued edit between two attempts. */
function computeRequestDigest(request: AuthenticatedRequest): string {
    const { version, ...fields } = (request.body ?? {}) as Record<string, unknown>;
    const description = JSON.stringify([request.method, request.path, fields]);
    return createHash('sha256').update(description).digest('base64url');
}

/** Supplies the `WriteContext` of an authenticated request. */
export const CurrentWrite = createParamDecorator(
    (_data: unknown, context: ExecutionContext): WriteContext => {
        const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
        const userId = request.user.id;
        const key = request.header('Idempotency-Key');
        if (!key) return { userId };
        if (key.length > MAX_KEY_LENGTH) {
            throw new BadRequestException(
                `The Idempotency-Key can have at most ${MAX_KEY_LENGTH} characters.`
            );
        }
        return { userId, idempotency: { key, requestDigest: computeRequestDigest(request) } };
    }
);
