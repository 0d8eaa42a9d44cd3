import { BadRequestException, Param, type PipeTransform } from '@nestjs/common';
import { isUUID } from 'class-validator';

const ID_PIPE: PipeTransform<string, string> = {
    transform(value) {
        if (!isUUID(value, 'loose')) throw new BadRequestException('That id is not valid.');
        return value.toLowerCase();
    },
};

/** Supplies a route parameter that must be a UUID, in lower case as PostgreSQL returns it. */
export function IdParam(name = 'id'): ParameterDecorator {
    return Param(name, ID_PIPE);
}
