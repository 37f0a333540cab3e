import { parseJsonBody } from '@lapidex/backend/requests/input';
import { ApiError } from '@lapidex/backend/utils/apiError';
import { json, Router } from 'express';
import { serverSwitchesSchema, SWITCHES_PATH, type ServerSwitches } from './shared/serverSwitches.ts';

/** Serves `SWITCHES_PATH`, and applies the current values of `switches` to every other request. */
export function createSwitchRouter(switches: ServerSwitches): Router {
  const router = Router();

  router.get(SWITCHES_PATH, (_request, response) => {
    response.json(switches);
  });
  router.put(SWITCHES_PATH, json(), (request, response) => {
    Object.assign(switches, parseJsonBody(serverSwitchesSchema.partial(), request));
    response.json(switches);
  });

  router.use((request, _response, next) => {
    const refusal = switches.refusing
      ? new ApiError(switches.refusalCode, 'The refusing switch is on.')
      : undefined;
    if (switches.offline) request.socket.destroy();
    else if (switches.slow) setTimeout(() => next(refusal), switches.slowDelayMs);
    else next(refusal);
  });
  return router;
}
