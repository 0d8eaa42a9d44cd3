import { BadRequestException, HttpStatus, PayloadTooLargeException } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { ErrorRequestHandler, RequestHandler } from 'express';

/** The largest valid record, a zone of 500 vertices, is about 20 KiB. */
const MAX_BODY_BYTES = 256 * 1024;
/** Validation recurses into the body, so unbounded nesting would overflow the stack. */
const MAX_BODY_DEPTH = 8;

function exceedsDepth(value: unknown, maxDepth: number): boolean {
    if (typeof value !== 'object' || value === null) return false;
    return maxDepth === 0 || Object.values(value).some((item) => exceedsDepth(item, maxDepth - 1));
}

const translateParserError: ErrorRequestHandler = (error, _request, _response, next) => {
    const isTooLarge = (error as { status?: HttpStatus }).status === HttpStatus.PAYLOAD_TOO_LARGE;
    next(
        isTooLarge
            ? new PayloadTooLargeException('That is too large to send.')
            : new BadRequestException('The request is not valid JSON.')
    );
};

const checkBodyShape: RequestHandler = (request, _response, next) => {
    if (Array.isArray(request.body)) {
        throw new BadRequestException('The request must be a JSON object.');
    }
    if (exceedsDepth(request.body, MAX_BODY_DEPTH)) {
        throw new BadRequestException('The request is nested too deeply.');
    }
    next();
};

export function useJsonBody(app: NestExpressApplication): void {
    app.useBodyParser('json', { limit: MAX_BODY_BYTES });
    app.use(translateParserError, checkBodyShape);
}
