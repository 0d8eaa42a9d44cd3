import { ApiProperty } from '@nestjs/swagger';
import type { PhotoFields } from '@leeside/core/model';
import { IdField } from '../../http/field.decorators';
import { CreateInputType, UpdateInputType } from '../../record/interfaces/record.input';

export class PhotoInput implements PhotoFields {
    @IdField('buck year')
    buckYearId!: string;
}

export class CreatePhotoInput extends CreateInputType(PhotoInput) {}

export class UpdatePhotoInput extends UpdateInputType(PhotoInput) {}

/** Describes the whole multipart body in OpenAPI. */
export class PhotoUploadInput extends CreatePhotoInput {
    @ApiProperty({ type: String, format: 'binary' })
    file!: unknown;
}
