import type { AxiosInstance, AxiosRequestConfig } from 'axios';

/** Sends the request of a generated API call through `client` and returns the response body. */
export async function sendRequest<Body>(
  request: AxiosRequestConfig,
  client: AxiosInstance | undefined,
): Promise<Body> {
  if (!client) {
    throw new Error(`client is required for ${request.url}`);
  }
  const response = await client.request<Body>(request);
  return response.data;
}
