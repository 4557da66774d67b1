import {Controller, Get, Header, Param, Post} from '@nestjs/common';
import {MAX_IMAGE_BYTES, type UploadedImage, uploadedImageSchema} from '@patli/domain/api';
import {Endpoint} from '../http/index.ts';
import {Upload, UploadedBytes} from '../http/upload.decorator.ts';
import {ImagesService} from './images.service.ts';

const FOR_GOOD = 'public, max-age=31536000, immutable';

@Controller()
export class ImagesController {
  constructor(private readonly images: ImagesService) {}

  @Post('admin/images')
  @Endpoint('operator', uploadedImageSchema, 201)
  @Upload(MAX_IMAGE_BYTES)
  upload(@UploadedBytes() bytes: Buffer): Promise<UploadedImage> {
    return this.images.save(bytes);
  }

  @Get('images/:name')
  @Endpoint('public', 'image/webp')
  @Header('Content-Type', 'image/webp')
  @Header('Cache-Control', FOR_GOOD)
  picture(@Param('name') name: string): Promise<Buffer> {
    return this.images.read('picture', name);
  }

  @Get('images/thumbnails/:name')
  @Endpoint('public', 'image/webp')
  @Header('Content-Type', 'image/webp')
  @Header('Cache-Control', FOR_GOOD)
  thumbnail(@Param('name') name: string): Promise<Buffer> {
    return this.images.read('thumbnail', name);
  }
}
