import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { FileDeletionEntity } from './interfaces/file-deletion.entity';
import { PhotoDirectory } from './photo-directory';
import { PhotoFileService } from './photo-file.service';

@Module({
    imports: [TypeOrmModule.forFeature([FileDeletionEntity])],
    providers: [PhotoDirectory, PhotoFileService],
    exports: [PhotoDirectory, PhotoFileService],
})
export class PhotoFileModule {}
