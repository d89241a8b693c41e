import type { AxiosInstance } from 'axios';
import { array, boolean, number, object, type Schema, string } from 'yup';

import { ApiError } from '../domain/ApiError';
import {
  getIdentity,
  getWifiStatus,
  listWifiNetworks,
  type StationIdentity,
  type WifiNetwork,
  WifiState,
  type WifiStatus,
} from './generated/station';
import { createHttpClient } from './httpClient';
import type { Transport } from './Transport';
import type { WifiBinding } from './WifiBinding';

const identitySchema = object({
  serial: string().required(),
  model: string().required(),
  firmwareVersion: string().defined(),
  capacityWh: number().required().positive(),
});

const networkListSchema = object({
  networks: array(
    object({
      ssid: string().defined(),
      rssiDbm: number().required(),
      secured: boolean().required(),
    }),
  ).required(),
});

const wifiStatusSchema = object({
  state: string().required().oneOf(Object.values(WifiState)),
});

/** Creates the client that the generated station calls take. It never carries the session token. */
export function createStationClient(
  stationUrl: string,
  transport: Transport,
  wifiBinding: WifiBinding,
): AxiosInstance {
  const client = createHttpClient(stationUrl, transport, ({ response }) => {
    if (!response) {
      // The access point is lost, and a binding to it would fail every later call.
      void wifiBinding.release();
    }
  });
  client.interceptors.request.use(async request => {
    await wifiBinding.bind();
    return request;
  });
  return client;
}

/** Rejects with `response_invalid` when something else, such as a home router, answers at the station's address. */
export async function probeStation(
  stationClient: AxiosInstance,
): Promise<StationIdentity> {
  return validateReply(identitySchema, await getIdentity(stationClient));
}

export async function scanNetworks(
  stationClient: AxiosInstance,
): Promise<WifiNetwork[]> {
  const reply = await listWifiNetworks(stationClient);
  return validateReply(networkListSchema, reply).networks;
}

export async function readWifiStatus(
  stationClient: AxiosInstance,
): Promise<WifiStatus> {
  return validateReply(wifiStatusSchema, await getWifiStatus(stationClient));
}

function validateReply<Reply>(schema: Schema, reply: Reply): Reply {
  if (!reply || !schema.isValidSync(reply, { strict: true })) {
    throw new ApiError('response_invalid');
  }
  return reply;
}
