import {MAX_IMAGE_BYTES} from '@patli/domain/api';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {addProduct} from './support/catalogue.ts';
import {useServer} from './support/server.ts';
import {formWith} from './support/upload.ts';

const server = useServer();

const upload = async bytes => (await server.operator()).post('/admin/images', formWith(bytes));
const canvas = () =>
  sharp({create: {width: 1800, height: 1200, channels: 4, background: '#e0106080'}});
const served = async url => sharp((await server.get(url)).body).metadata();

test('a picture is served for good in two sizes, with its transparency', async () => {
  const png = await canvas().png().toBuffer();
  const {body: image} = await upload(png);
  expect(await served(image.url)).toMatchObject({format: 'webp', width: 900, hasAlpha: true});
  expect(await served(image.thumbnailUrl)).toMatchObject({width: 360, height: 240, hasAlpha: true});
  expect((await server.get(image.url)).headers.get('cache-control')).toContain('immutable');
  expect((await upload(png)).body).toEqual(image);

  const {id} = await addProduct(server, {imageUrls: [image.url]});
  expect((await server.get(`/products/${id}`)).body.thumbnailUrl).toBe(image.thumbnailUrl);
});

test("a phone's photo is turned upright and loses its metadata", async () => {
  const {body} = await upload(await canvas().withMetadata({orientation: 6}).jpeg().toBuffer());
  const {width, height, exif} = await served(body.url);
  expect([width, height, exif]).toEqual([600, 900, undefined]);
});

test('what is not a whole picture, or is too large, is refused', async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const cut = (await canvas().png().toBuffer()).subarray(0, 200);
  for (const bytes of ['hola', '', svg, cut])
    expect((await upload(bytes)).body.code).toBe('bad_image');
  expect((await upload(Buffer.alloc(MAX_IMAGE_BYTES + 1))).status).toBe(413);
  expect((await (await server.operator()).post('/admin/images', {})).status).toBe(400);
});

test('a missing picture is not cached', async () => {
  const {status, headers} = await server.get('/images/abc.webp');
  expect([status, headers.get('cache-control')]).toEqual([404, 'no-store']);
});
