import type { ExecutionContext } from '@nestjs/common';
import type { Request, RequestHandler, Response } from 'express';
import passport, { type Strategy } from 'passport';
import { SignedOutException } from '../signed-out.exception';

/**
 * Runs `strategy` and stores its user on the request. Nest's `AuthGuard` finds strategies by name
 * in a process-wide registry, where a second app in the process would replace those of the first.
 */
export async function authenticate(strategy: Strategy, context: ExecutionContext): Promise<void> {
    const request = context.switchToHttp().getRequest<Request>();
    const response = context.switchToHttp().getResponse<Response>();
    // Passport assigns each request's callbacks to the object that it is given, so concurrent
    // requests must not share one.
    const requestStrategy = Object.create(strategy) as Strategy;
    request.user = await new Promise<Express.User>((resolve, reject) => {
        const settle = (error: Error | null, user?: Express.User | false) =>
            user ? resolve(user) : reject(error ?? new SignedOutException());
        const middleware = passport.authenticate(requestStrategy, settle) as RequestHandler;
        middleware(request, response, reject);
    });
}
