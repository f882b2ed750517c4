import { API_PATH_PATTERN } from '@stopfolio/core/api/requestPurposes';
import { WEB_SECURITY_HEADERS } from '@stopfolio/core/api/webSecurityHeaders';
import express, { Router } from 'express';
import { extname, join, resolve } from 'node:path';

/** Serves the computer app's files, and its index.html for the paths of its screens. */
export function createWebRouter(webDirectory: string): Router {
  const root = resolve(webDirectory);
  return Router()
    .use((request, response, next) => {
      if (API_PATH_PATTERN.test(request.path)) {
        return next('router');
      }
      response.set(WEB_SECURITY_HEADERS);
      next();
    })
    .use('/assets', express.static(join(root, 'assets'), { immutable: true, maxAge: '1y' }))
    .use(express.static(root, { redirect: false }))
    .get('/{*screenPath}', (request, response, next) =>
      extname(request.path) === '' ? response.sendFile('index.html', { root }) : next(),
    );
}
