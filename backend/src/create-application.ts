import { NestFactory } from '@nestjs/core';
import { ExpressAdapter, type NestExpressApplication } from '@nestjs/platform-express';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { cleanupOpenApiDoc } from 'nestjs-zod';
import { constants as zlib } from 'node:zlib';
import type { AppDependencies } from './app.dependencies';
import { AppModule } from './app.module';
import { createWebRouter } from './web/create-web-router';

/** Long enough for the largest media file on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 15 * 60_000;
/** Closes a connection on which a request makes no progress. Longer than any response takes. */
const INACTIVITY_TIMEOUT_MS = 120_000;
/** Longer than a reverse proxy keeps an idle connection, so that the proxy closes it first. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;

/** Builds the application on `server`, after any middleware that `server` already has. */
export async function createApplication(
  dependencies: AppDependencies,
  server: Express = express(),
): Promise<NestExpressApplication> {
  const { trustedProxyCount, webDirectory } = dependencies.config;
  server.disable('x-powered-by').disable('etag').set('trust proxy', trustedProxyCount);
  server.use(
    compression({
      level: zlib.Z_BEST_SPEED,
      brotli: { params: { [zlib.BROTLI_PARAM_QUALITY]: 1 } },
    }),
  );
  if (webDirectory) {
    server.use(createWebRouter(webDirectory));
  }
  server.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  server.use(['/auth', '/account', '/sync', '/media', '/health'], (_request, response, next) => {
    // A copy in an HTTP cache would outlive "Erase this device".
    response.set('Cache-Control', 'no-store');
    next();
  });

  const application = await NestFactory.create<NestExpressApplication>(
    AppModule.register(dependencies),
    new ExpressAdapter(server),
    { bodyParser: false, abortOnError: false, logger: ['fatal', 'error', 'warn'] },
  );
  Object.assign(application.getHttpServer(), {
    requestTimeout: REQUEST_TIMEOUT_MS,
    timeout: INACTIVITY_TIMEOUT_MS,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
  });
  serveOpenApi(application);
  return application;
}

function serveOpenApi(application: NestExpressApplication): void {
  const description = new DocumentBuilder()
    .setTitle('Stopfolio API')
    .setDescription('Accounts, sync, media and look-ups. An error is {statusCode, code, message}.')
    .setVersion('1')
    .addBearerAuth()
    .build();
  SwaggerModule.setup(
    'docs',
    application,
    () => cleanupOpenApiDoc(SwaggerModule.createDocument(application, description)),
    { customSiteTitle: 'Stopfolio API', raw: ['json'], jsonDocumentUrl: 'docs/openapi.json' },
  );
}
