import express, {
  type ErrorRequestHandler,
  type Express,
  type RequestHandler,
  type Response,
} from 'express';
import { boolean, object, string, ValidationError } from 'yup';

import type {
  LocalErrorCode,
  LocalErrorResponse,
  StationIdentity,
  WifiNetworkList,
} from '../../src/networking/generated/station';
import type { FirmwareUpdater } from './FirmwareUpdater';
import type { StationCore } from './StationCore';
import type { WifiClient } from './WifiClient';
import { scanNetworks } from './wifiNetworks';

const ERROR_STATUSES: Record<LocalErrorCode, number> = {
  request_invalid: 400,
  validation_failed: 400,
  hash_mismatch: 400,
  signature_invalid: 400,
  not_found: 404,
  charge_too_low: 409,
  job_in_progress: 409,
  firmware_up_to_date: 409,
  payload_too_large: 413,
  internal_error: 500,
};

const joinRequestSchema = object({
  ssid: string()
    .required()
    .test(
      'size',
      'ssid must be at most 32 bytes',
      ssid => Buffer.byteLength(ssid ?? '') <= 32,
    ),
  password: string()
    .defined()
    .test(
      'size',
      'password must be empty or 8 characters to 63 bytes',
      password =>
        !password ||
        (password.length >= 8 && Buffer.byteLength(password) <= 63),
    ),
  hidden: boolean().required(),
  claimSecret: string().required().min(16).max(128),
})
  .required()
  .strict();

const uploadQuerySchema = object({
  jobId: string().required(),
  version: string().required(),
  sha256: string().required(),
  signature: string().required(),
});

function sendError(
  response: Response,
  code: LocalErrorCode,
  message: string,
): void {
  response
    .status(ERROR_STATUSES[code])
    .json({ code, message } satisfies LocalErrorResponse);
}

const handleError: ErrorRequestHandler = (error, _request, response, _next) => {
  if (error instanceof ValidationError) {
    sendError(response, 'validation_failed', error.message);
  } else {
    sendError(
      response,
      error.status === 413 ? 'payload_too_large' : 'request_invalid',
      error.message,
    );
  }
};

function createUploadHandler(firmware: FirmwareUpdater): RequestHandler {
  return async (request, response) => {
    const { jobId, ...manifest } = await uploadQuerySchema.validate({
      ...request.query,
    });
    const disconnection = new AbortController();
    response.on('close', () => disconnection.abort());

    const refusal = await firmware.installFromUpload(
      jobId,
      manifest,
      request.body ?? Buffer.alloc(0),
      disconnection.signal,
    );
    if (refusal) {
      sendError(
        response,
        refusal,
        `Firmware ${manifest.version} was not installed`,
      );
    } else {
      response.status(202).end();
    }
  };
}

export interface LocalApiOptions {
  station: StationCore;
  wifi: WifiClient;
  firmware: FirmwareUpdater;
  /** Called after the reply to an accepted join request has been sent. */
  onJoinAccepted(): void;
}

/** The HTTP routes of server/api/station.yaml. */
export function createLocalApi({
  station,
  wifi,
  firmware,
  onJoinAccepted,
}: LocalApiOptions): Express {
  const app = express();
  app.use((request, response, next) => {
    response.set('Cache-Control', 'no-store');
    if (request.path === station.behavior.garbledRoute) {
      response.type('json').send('{"serial":"WK');
    } else {
      next();
    }
  });

  app.get('/identity', (_request, response) => {
    const { serial, model, firmwareVersion, power } = station;
    response.json({
      serial,
      model,
      firmwareVersion,
      capacityWh: power.capacityWh,
    } satisfies StationIdentity);
  });
  app.get('/wifi/networks', (_request, response) => {
    response.json({
      networks: station.behavior.findsNoNetworks ? [] : scanNetworks(),
    } satisfies WifiNetworkList);
  });
  app.post(
    '/wifi/join',
    express.json({ limit: '16kb' }),
    async (request, response) => {
      wifi.startJoin(await joinRequestSchema.validate(request.body));
      response.status(202).end(onJoinAccepted);
    },
  );
  app.get('/wifi/status', (_request, response) => {
    response.json(wifi.status);
  });
  app.put(
    '/firmware',
    express.raw({ type: () => true, limit: '64mb' }),
    createUploadHandler(firmware),
  );

  app.use((request, response) =>
    sendError(response, 'not_found', `No route matches ${request.path}`),
  );
  app.use(handleError);
  return app;
}
