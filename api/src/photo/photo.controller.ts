import {
    BadRequestException,
    Body,
    Controller,
    Get,
    Post,
    StreamableFile,
    UploadedFile,
    UseGuards,
    UseInterceptors,
} from '@nestjs/common';
import {
    ApiBody,
    ApiConsumes,
    ApiCreatedResponse,
    ApiOkResponse,
    ApiProduces,
} from '@nestjs/swagger';
import type { PhotoSize } from '@leeside/core/vault';
import { type AuthenticatedUser, CurrentUser } from '../auth/decorators';
import { IdParam } from '../http/id-param';
import { RecordController } from '../record/record.controller';
import { CurrentWrite, type WriteContext } from '../write/write-context';
import { PhotoDto } from './interfaces/photo.dto';
import { CreatePhotoInput, PhotoUploadInput, UpdatePhotoInput } from './interfaces/photo.input';
import { PhotoService } from './photo.service';
import { UploadThrottleGuard } from './upload-throttle.guard';
import { UploadInterceptor } from './upload.interceptor';

const JPEG_TYPE = 'image/jpeg';

@Controller('photos')
export class PhotoController extends RecordController({
    dto: PhotoDto,
    createInput: CreatePhotoInput,
    updateInput: UpdatePhotoInput,
}) {
    constructor(private readonly photoService: PhotoService) {
        super(photoService);
    }

    @Post()
    @UseGuards(UploadThrottleGuard)
    @UseInterceptors(new UploadInterceptor())
    @ApiConsumes('multipart/form-data')
    @ApiBody({ type: PhotoUploadInput })
    @ApiCreatedResponse({ type: PhotoDto })
    override createRecord(
        @CurrentWrite() context: WriteContext,
        @Body() input: CreatePhotoInput,
        @UploadedFile() file?: { buffer: Buffer }
    ): Promise<PhotoDto> {
        if (!file) throw new BadRequestException('Attach the photo as the "file" part of a form.');
        return this.photoService.createPhoto(context, input, file.buffer);
    }

    @Get()
    @ApiOkResponse({ type: [PhotoDto] })
    listPhotos(@CurrentUser() user: AuthenticatedUser): Promise<PhotoDto[]> {
        return this.photoService.listPhotos(user.id);
    }

    @Get(':id/full')
    @ApiProduces(JPEG_TYPE)
    getFullImage(@CurrentUser() user: AuthenticatedUser, @IdParam() id: string) {
        return this.streamImage(user, id, 'full');
    }

    @Get(':id/thumbnail')
    @ApiProduces(JPEG_TYPE)
    getThumbnail(@CurrentUser() user: AuthenticatedUser, @IdParam() id: string) {
        return this.streamImage(user, id, 'thumbnail');
    }

    private async streamImage(user: AuthenticatedUser, id: string, size: PhotoSize) {
        const image = await this.photoService.readImage(user.id, id, size);
        return new StreamableFile(image, { type: JPEG_TYPE });
    }
}
