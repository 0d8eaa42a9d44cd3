import {
    applyDecorators,
    createParamDecorator,
    type ExecutionContext,
    SetMetadata,
} from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';
import type { Request } from 'express';

export interface AuthenticatedUser {
    id: string;
    sessionId: string;
}

export type AuthenticatedRequest = Request & { user: AuthenticatedUser };

export const IS_PUBLIC = Symbol('isPublic');

/** Opens a route to signed-out callers. Every other route requires a token. */
export function Public() {
    return applyDecorators(SetMetadata(IS_PUBLIC, true), ApiSecurity({}));
}

export const CurrentUser = createParamDecorator(
    (_data: unknown, context: ExecutionContext): AuthenticatedUser =>
        context.switchToHttp().getRequest<AuthenticatedRequest>().user
);
