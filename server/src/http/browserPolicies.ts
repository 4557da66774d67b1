import type {NestFastifyApplication} from '@nestjs/platform-fastify';
import type {Config} from '../config.ts';

export const setBrowserPolicies = (app: NestFastifyApplication, config: Config): void => {
  app.useSecurityHeaders({
    // Product pictures are shown by pages of other origins.
    crossOriginResourcePolicy: {policy: 'cross-origin'},
    contentSecurityPolicy: {
      directives: {
        // Imported products may keep their pictures on another host.
        'img-src': ["'self'", 'data:', 'blob:', 'https:'],
        'upgrade-insecure-requests': null,
      },
    },
    // Only browsers that are no longer made read these.
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  if (config.corsOrigins.length === 0) return;
  app.enableCors({
    origin: config.corsOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['X-Server-Time', 'Retry-After', 'Content-Disposition'],
    maxAge: 7200,
  });
};
