import axios, { type AxiosInstance, isAxiosError } from 'axios';

/** An axios instance whose errors name the call and the server's reply. */
export function createApiClient(
  baseURL: string,
  token?: string,
): AxiosInstance {
  const client = axios.create({
    baseURL,
    proxy: false,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use(undefined, error => {
    if (isAxiosError(error) && error.response) {
      const { config, status, data } = error.response;
      error.message = `${config.method?.toUpperCase()} ${config.url} answered ${status}: ${JSON.stringify(data)}`;
    }
    throw error;
  });
  return client;
}
