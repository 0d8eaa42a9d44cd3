import {
    BadRequestException,
    type CallHandler,
    type ExecutionContext,
    PayloadTooLargeException,
    RequestTimeoutException,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import type { Request } from 'express';

const MAX_UPLOAD_MEGABYTES = 20;
export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024;

const LIMITS = {
    fileSize: MAX_UPLOAD_BYTES,
    files: 1,
    fields: 10,
    fieldSize: 1024,
    // multer expands a name such as `a[b][c]` into objects, into which validation recurses.
    fieldNestingDepth: 0,
};

/** Reads the `file` part into memory, so an upload that is cut off leaves nothing on disk. */
export class UploadInterceptor extends FileInterceptor('file', { limits: LIMITS }) {
    override async intercept(context: ExecutionContext, next: CallHandler) {
        try {
            return await super.intercept(context, next);
        } catch (error) {
            if (error instanceof PayloadTooLargeException) {
                throw new PayloadTooLargeException(
                    `That photo is too large. The limit is ${MAX_UPLOAD_MEGABYTES} MB.`
                );
            }
            // A phone that loses its signal is not a server error.
            const { socket } = context.switchToHttp().getRequest<Request>();
            if (socket.destroyed) throw new RequestTimeoutException('The upload was cut off.');
            throw new BadRequestException('Send one photo as the "file" part of a form.');
        }
    }
}
