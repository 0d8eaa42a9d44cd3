import {
    BadRequestException,
    type Type,
    type ValidationError,
    ValidationPipe,
} from '@nestjs/common';

function getFirstMessage([error]: ValidationError[]): string {
    const [message] = Object.values(error.constraints ?? {});
    return message ?? getFirstMessage(error.children ?? []);
}

/** Validates and normalizes input. It drops unknown fields, so a whole record can be sent back. */
export class InputPipe extends ValidationPipe {
    /** @param expectedType The input class, where the parameter's declared type does not give it. */
    constructor(expectedType?: Type) {
        super({
            expectedType,
            transform: true,
            whitelist: true,
            exceptionFactory: (errors) => new BadRequestException(getFirstMessage(errors)),
        });
    }
}
