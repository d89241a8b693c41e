import { randomUUID } from 'node:crypto';

import type { AxiosInstance } from 'axios';

import type {
  SignInResult,
  Station,
  StationList,
  User,
} from '../../src/networking/generated/server';
import type { ControlCalls } from '../control/client';
import { createApiClient } from '../stack/createApiClient';
import { waitUntil } from '../waitUntil';

/** Runs `requestCode` and returns the code of the email that it causes. */
export async function receiveSignInCode(
  control: ControlCalls,
  email: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const [previousEmail] = await control.listEmails(email);
  await requestCode();
  return waitUntil(`a sign-in code for ${email}`, async () => {
    const [newestEmail] = await control.listEmails(email);
    return newestEmail?.id === previousEmail?.id
      ? undefined
      : newestEmail?.text.match(/\b\d{6}\b/)?.[0];
  });
}

/** One session of a user, driven through the server's public API. */
export class Account {
  /** Authenticated as this user. */
  readonly api: AxiosInstance;
  readonly token: string;
  readonly user: User;

  private constructor(
    private readonly control: ControlCalls,
    serverUrl: string,
    { token, user }: SignInResult,
  ) {
    this.api = createApiClient(serverUrl, token);
    this.token = token;
    this.user = user;
  }

  static async signIn(control: ControlCalls, email: string): Promise<Account> {
    const { serverUrl } = await control.getAddresses();
    const api = createApiClient(serverUrl);
    const code = await receiveSignInCode(control, email, () =>
      api.post('/auth/request-code', { email }),
    );
    const { data } = await api.post<SignInResult>('/auth/verify', {
      email,
      code,
    });
    return new Account(control, serverUrl, data);
  }

  get email(): string {
    return this.user.email;
  }

  async listStations(): Promise<Station[]> {
    return (await this.api.get<StationList>('/stations')).data.stations;
  }

  /** Resolves once the server has a frame of the claimed station. */
  async claimStation(
    serial: string,
    name: string,
    timeZone: string,
  ): Promise<Station> {
    const claimSecret = randomUUID();
    await this.control.joinHomeWifi(serial, claimSecret);
    await this.api.post('/stations', { serial, claimSecret, name, timeZone });
    return waitUntil(`the first frame of ${serial}`, async () => {
      await this.control.replayTelemetry(serial, [{}], 0);
      return (await this.listStations()).find(
        station => station.serial === serial && station.lastTelemetry,
      );
    });
  }
}
