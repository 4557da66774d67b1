import type {INestApplication} from '@nestjs/common';
import {DocumentBuilder, SwaggerModule} from '@nestjs/swagger';
import {errorReplySchema} from '@patli/domain/api';

export const serveOpenApi = (app: INestApplication): void => {
  const outline = new DocumentBuilder()
    .setTitle('Patli API')
    .setVersion('1.0.0')
    .addBearerAuth({type: 'http', bearerFormat: 'Session token'})
    .addGlobalResponse({status: 'default', description: 'Error', standardSchema: errorReplySchema})
    .build();
  SwaggerModule.setup('openapi', app, () => SwaggerModule.createDocument(app, outline), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
};
