import { ApiProperty } from '@nestjs/swagger';
import type { Photo } from '@leeside/core/model';
import { getPhotoPath } from '@leeside/core/vault';
import { RecordDto } from '../../record/interfaces/record.dto';
import type { PhotoEntity } from './photo.entity';

export class PhotoDto extends RecordDto implements Photo {
    @ApiProperty() buckYearId: string;
    @ApiProperty() path: string;

    constructor(photo: PhotoEntity) {
        super(photo);
        this.buckYearId = photo.buckYearId;
        this.path = getPhotoPath(photo.id);
    }
}
