import { BadRequestException, ConflictException, NotFoundException } from '@nestjs/common';
import type { VersionedRecord } from '@leeside/core/model';

export class RecordNotFoundException extends NotFoundException {
    constructor(noun: string) {
        super(`That ${noun} no longer exists.`);
    }
}

export class VersionConflictException extends ConflictException {
    constructor(noun: string, current: VersionedRecord) {
        super({ message: `This ${noun} has changed since you last saw it.`, current });
    }
}

/** Throws the result of a validation rule, unless the rule passed. */
export function assertValid(errorMessage: string | undefined): void {
    if (errorMessage !== undefined) throw new BadRequestException(errorMessage);
}
