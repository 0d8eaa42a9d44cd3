import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { BuckYearModule } from '../buck-year/buck-year.module';
import { PhotoFileModule } from '../photo-file/photo-file.module';
import { ThrottleModule } from '../throttle/throttle.module';
import { WriteModule } from '../write/write.module';
import { PhotoController } from './photo.controller';
import { PhotoService } from './photo.service';
import { PhotoEntity } from './interfaces/photo.entity';

@Module({
    imports: [
        TypeOrmModule.forFeature([PhotoEntity]),
        BuckYearModule,
        PhotoFileModule,
        ThrottleModule,
        WriteModule,
    ],
    controllers: [PhotoController],
    providers: [PhotoService],
    exports: [PhotoService],
})
export class PhotoModule {}
