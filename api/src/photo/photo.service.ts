import { Injectable } from '@nestjs/common';
import type { PhotoSize } from '@leeside/core/vault';
import type { EntityManager } from 'typeorm';
import { BuckYearService } from '../buck-year/buck-year.service';
import { VaultRecordService } from '../buck/vault-record.service';
import { PhotoDirectory } from '../photo-file/photo-directory';
import { CREATION_ORDER } from '../record/interfaces/record.entity';
import { RecordNotFoundException } from '../record/record.exceptions';
import type { Scope } from '../record/record.service';
import type { WriteContext } from '../write/write-context';
import { PhotoDto } from './interfaces/photo.dto';
import { PhotoEntity } from './interfaces/photo.entity';
import type { CreatePhotoInput, PhotoInput } from './interfaces/photo.input';
import { encodePhoto } from './photo-encoder';

type StoredPhotoFields = PhotoInput & Pick<PhotoEntity, 'filePath'>;

@Injectable()
export class PhotoService extends VaultRecordService<PhotoEntity, StoredPhotoFields, PhotoDto> {
    constructor(
        private readonly buckYearService: BuckYearService,
        private readonly directory: PhotoDirectory
    ) {
        super(PhotoEntity, 'photo');
    }

    async listPhotos(userId: string, manager = this.dataSource.manager): Promise<PhotoDto[]> {
        const photos = await manager.find(PhotoEntity, {
            where: { userId },
            order: CREATION_ORDER,
        });
        return photos.map((photo) => new PhotoDto(photo));
    }

    /** The files are complete before the record's transaction starts, which keeps its lock short. */
    async createPhoto(
        context: WriteContext,
        input: CreatePhotoInput,
        upload: Buffer
    ): Promise<PhotoDto> {
        return this.photoFileService.storeFiles(await encodePhoto(upload), (filePath) =>
            this.createRecord(context, { ...input, filePath })
        );
    }

    async readImage(userId: string, id: string, size: PhotoSize): Promise<Buffer> {
        const photo = await this.getOwnEntity({ manager: this.dataSource.manager, userId }, id);
        const image = await this.directory.readImage(photo.filePath, size);
        if (!image) throw new RecordNotFoundException('photo');
        return image;
    }

    protected buildDto(_manager: EntityManager, photo: PhotoEntity) {
        return new PhotoDto(photo);
    }

    protected async prepareInsert(scope: Scope, fields: StoredPhotoFields) {
        await this.buckYearService.getOwnEntity(scope, fields.buckYearId);
        await this.photoFileService.keepFiles(scope.manager, fields.filePath);
        return { ...fields, userId: scope.userId };
    }

    protected async prepareUpdate(scope: Scope, _photo: PhotoEntity, changes: Partial<PhotoInput>) {
        if (changes.buckYearId) await this.buckYearService.getOwnEntity(scope, changes.buckYearId);
        return changes;
    }
}
