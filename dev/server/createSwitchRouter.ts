import { PURPOSE_PATH_SEGMENTS } from '@stopfolio/core/api/requestPurposes';
import express, { Router } from 'express';
import { setTimeout as sleep } from 'node:timers/promises';
import * as z from 'zod';
import { serverSwitchesSchema, SWITCHES_PATH } from './serverSwitches';

const API_PATHS = Object.values(PURPOSE_PATH_SEGMENTS)
  .flat()
  .map(segment => `/${segment}`);

/** Delays, drops or refuses API requests. `PUT` replaces the switches; `{}` resets them. */
export function createSwitchRouter(): Router {
  let switches = serverSwitchesSchema.parse({});
  return Router()
    .get(SWITCHES_PATH, (_request, response) => {
      response.set('Cache-Control', 'no-store').json(switches);
    })
    .put(SWITCHES_PATH, express.json(), (request, response) => {
      const { data, error } = serverSwitchesSchema.safeParse(request.body);
      if (error) {
        response.status(400).json({ message: z.prettifyError(error) });
      } else {
        switches = data;
        response.json(switches);
      }
    })
    .use(API_PATHS, async (request, response, next) => {
      const { delayMs, isOffline, refusalStatus } = switches;
      if (delayMs > 0) {
        await sleep(delayMs);
      }
      if (isOffline) {
        request.socket.destroy();
      } else if (refusalStatus) {
        response.status(refusalStatus).json({
          statusCode: refusalStatus,
          code: refusalStatus === 401 ? 'invalid_token' : 'refused',
          message: `the development switch refusalStatus (${refusalStatus}) is set`,
        });
      } else {
        next();
      }
    });
}
