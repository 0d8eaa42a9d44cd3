import {
    type ArgumentsHost,
    Catch,
    type ExceptionFilter,
    HttpException,
    HttpStatus,
    Logger,
} from '@nestjs/common';
import type { ErrorBody } from '@leeside/core/model';
import type { Response } from 'express';
import { isConnectionError } from '../database/connection-errors';
import { ThrottledException } from '../throttle/throttled.exception';

/** Gives every error response the shape of `ErrorBody`, and keeps internal details out of it. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
    private readonly logger = new Logger(ErrorFilter.name);

    catch(error: unknown, host: ArgumentsHost): void {
        const response = host.switchToHttp().getResponse<Response>();
        if (!(error instanceof HttpException)) this.logger.error(error);
        if (response.headersSent) {
            response.destroy();
            return;
        }
        if (error instanceof ThrottledException) {
            response.setHeader('Retry-After', error.retryAfterSeconds);
        }
        const body = toErrorBody(error);
        response.status(body.statusCode).type('json').json(body);
    }
}

function toErrorBody(error: unknown): ErrorBody {
    if (error instanceof HttpException) {
        const { current, limit } = error.getResponse() as Partial<ErrorBody>;
        return { statusCode: error.getStatus(), message: error.message, current, limit };
    }
    if (isConnectionError(error)) {
        return {
            statusCode: HttpStatus.SERVICE_UNAVAILABLE,
            message: 'Our server is not available right now. Try again in a moment.',
        };
    }
    return {
        statusCode: HttpStatus.INTERNAL_SERVER_ERROR,
        message: 'Something went wrong on our end. Try again in a moment.',
    };
}
