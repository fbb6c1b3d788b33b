import type { AxiosRequestConfig } from 'axios';

import { useSession } from '../store/session';
import { hasErrorCode } from './errors';
import { refreshTokens, requireTokens } from './tokenRefresh';
import { sendRequest } from './transport';
import type { Method, Operation, PathFor, RequestInput, ResponseBody } from './types';

interface RequestOptions extends Pick<AxiosRequestConfig, 'onUploadProgress' | 'timeout'> {
  /** Fails with 401 unless this user is signed in. Queues set it, because their items belong to one user. */
  asUserId?: string;
}

interface UntypedInput extends RequestOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

type InputArguments<Op> =
  object extends RequestInput<Op>
    ? [input?: RequestInput<Op> & RequestOptions]
    : [input: RequestInput<Op> & RequestOptions];

async function callApi<Body>(method: Method, pathTemplate: string, input: UntypedInput = {}): Promise<Body> {
  const { path, query, body, asUserId, ...options } = input;
  const url = pathTemplate.replace(/{(\w+)}/g, (_match, name: string) =>
    encodeURIComponent(path?.[name] ?? ''),
  );
  const config = { ...options, method, url, params: query, data: body };
  if (url.startsWith('/auth/')) return sendRequest(config);

  const tokens = requireTokens(asUserId ?? useSession.getState().tokens?.userId);
  try {
    return await sendRequest(config, tokens.accessToken);
  } catch (error) {
    if (!hasErrorCode(error, 'unauthenticated')) throw error;
    return sendRequest(config, (await refreshTokens(tokens)).accessToken);
  }
}

function createMethod<M extends Method>(method: M) {
  return <P extends PathFor<M>>(path: P, ...[input]: InputArguments<Operation<M, P>>) =>
    callApi<ResponseBody<Operation<M, P>>>(method, path, input as UntypedInput | undefined);
}

/** The typed API client: `api.get('/me/shifts', { query: { from, to } })`. Every failure is an ApiError. */
export const api = {
  get: createMethod('get'),
  post: createMethod('post'),
  put: createMethod('put'),
  patch: createMethod('patch'),
  delete: createMethod('delete'),
};
