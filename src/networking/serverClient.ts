import type { AxiosInstance } from 'axios';

import { ApiError } from '../domain/ApiError';
import { createHttpClient } from './httpClient';
import type { Session } from './Session';
import type { Transport } from './Transport';
import type { WifiBinding } from './WifiBinding';

const BEARER_PREFIX = 'Bearer ';

/** Creates the client that the generated server calls take. It adds the token and ends the session on a 401. */
export function createServerClient(
  serverUrl: string,
  transport: Transport,
  session: Session,
  wifiBinding: WifiBinding,
): AxiosInstance {
  const client = createHttpClient(
    serverUrl,
    transport,
    ({ status, config }) => {
      if (status === 401) {
        session.rejectToken(
          String(config?.headers.Authorization).slice(BEARER_PREFIX.length),
        );
      }
    },
  );

  client.interceptors.request.use(async request => {
    await wifiBinding.prepareServerCall();
    if (session.isActive()) {
      request.headers.Authorization =
        BEARER_PREFIX + (await session.getToken());
    }
    return request;
  });

  client.interceptors.response.use(response => {
    // A captive portal answers any request with its own page and status 200.
    if (String(response.headers['content-type']).startsWith('text/html')) {
      throw new ApiError('response_invalid');
    }
    return response;
  });
  return client;
}
