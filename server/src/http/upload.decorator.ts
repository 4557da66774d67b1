import {applyDecorators, createParamDecorator, UseInterceptors} from '@nestjs/common';
import {FileInterceptor} from '@nestjs/platform-fastify/multipart';
import {ApiBody, ApiConsumes} from '@nestjs/swagger';
import {invalidInput} from './apiError.ts';

/** The route takes one file, in the multipart field `file`. */
export const Upload = (maxBytes: number): MethodDecorator =>
  applyDecorators(
    UseInterceptors(
      FileInterceptor('file', {limits: {fileSize: maxBytes, files: 1, fields: 10, fieldSize: 200}}),
    ),
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: {
        type: 'object',
        required: ['file'],
        properties: {file: {type: 'string', format: 'binary', maxLength: maxBytes}},
      },
    }),
  );

export const UploadedBytes = createParamDecorator((_data, context): Buffer => {
  const {file} = context.getArgByIndex<{file?: {buffer?: Buffer}}>(0);
  if (!file?.buffer) throw invalidInput('file', 'Send the file in the multipart field "file"');
  return file.buffer;
});
