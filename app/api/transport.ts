import axios, { type AxiosRequestConfig } from 'axios';

import { getLocale } from '../i18n/useTranslation';
import { setOnline } from '../store/connectivity';
import { createNetworkError, NETWORK_ERROR_CODE, toApiError } from './errors';

const DEFAULT_TIMEOUT_MS = 15_000;

// `indexes: null` sends a list as status=a&status=b, the form that the OpenAPI file declares.
const httpClient = axios.create({ timeout: DEFAULT_TIMEOUT_MS, paramsSerializer: { indexes: null } });

export function setApiUrl(apiUrl: string) {
  httpClient.defaults.baseURL = apiUrl;
}

/** Sends one request and throws an ApiError if it fails. */
export async function sendRequest<Body>(config: AxiosRequestConfig, accessToken?: string): Promise<Body> {
  const headers = { 'Accept-Language': getLocale(), Authorization: accessToken && `Bearer ${accessToken}` };
  const response = await httpClient.request<Body>({ ...config, headers }).catch((cause: unknown) => {
    const error = toApiError(cause);
    setOnline(error.code !== NETWORK_ERROR_CODE);
    throw error;
  });
  // The API never sends HTML. A captive portal's 200 must not count as an acknowledgement.
  const isCaptivePortal = String(response.headers['content-type']).startsWith('text/html');
  setOnline(!isCaptivePortal);
  if (isCaptivePortal) throw createNetworkError(`${config.url} returned an HTML page`);
  return response.data;
}
