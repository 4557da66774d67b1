import {createHash} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import type {UploadedImage} from '@patli/domain/api';
import {Database, statement} from '../database/database.service.ts';
import {found} from '../http/index.ts';
import {pictureUrl, thumbnailOf} from './imageUrls.ts';
import {type Renditions, resizeImage} from './resizeImage.ts';

const SAVE = statement(
  'INSERT INTO images (hash, picture, thumbnail) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
);

const READ = {
  picture: statement<{bytes: Buffer}>('SELECT picture AS bytes FROM images WHERE hash = $1'),
  thumbnail: statement<{bytes: Buffer}>('SELECT thumbnail AS bytes FROM images WHERE hash = $1'),
};

@Injectable()
export class ImagesService {
  constructor(private readonly database: Database) {}

  async save(upload: Buffer): Promise<UploadedImage> {
    const {picture, thumbnail} = await resizeImage(upload);
    const hash = createHash('sha256').update(picture).digest('hex').slice(0, 32);
    await this.database.query(SAVE, [hash, picture, thumbnail]);
    const url = pictureUrl(hash);
    return {url, thumbnailUrl: thumbnailOf(url)};
  }

  async read(rendition: keyof Renditions, fileName: string): Promise<Buffer> {
    const hash = found(/^([0-9a-f]+)\.webp$/.exec(fileName))[1];
    const [image] = await this.database.query(READ[rendition], [hash]);
    return found(image).bytes;
  }
}
