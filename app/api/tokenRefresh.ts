import { endSession, saveTokens, useSession } from '../store/session';
import { ApiError, hasErrorCode } from './errors';
import { sendRequest } from './transport';
import type { Schemas } from './types';

type Tokens = Schemas['Tokens'];

const pendingRefreshes = new Map<string, Promise<Tokens>>();

/** Returns the current tokens if they belong to `userId`, so that a request never runs as another user. */
export function requireTokens(userId: string | undefined) {
  const { tokens } = useSession.getState();
  if (!tokens || tokens.userId !== userId) {
    throw new ApiError(401, { code: 'signed_out', message: '' });
  }
  return tokens;
}

/** Replaces tokens that the server rejected. Concurrent callers share one request. */
export async function refreshTokens(rejectedTokens: Tokens): Promise<Tokens> {
  const currentTokens = requireTokens(rejectedTokens.userId);
  if (currentTokens !== rejectedTokens) return currentTokens;

  const { refreshToken } = rejectedTokens;
  const refresh =
    pendingRefreshes.get(refreshToken) ??
    rotateTokens(rejectedTokens).finally(() => pendingRefreshes.delete(refreshToken));
  pendingRefreshes.set(refreshToken, refresh);
  return refresh;
}

/** Only the server's own refusal ends the session; a network error or a 5xx never does. */
async function rotateTokens(tokens: Tokens) {
  const isCurrentSession = () => useSession.getState().tokens === tokens;
  try {
    const data = { refreshToken: tokens.refreshToken };
    const rotatedTokens = await sendRequest<Tokens>({ method: 'post', url: '/auth/refresh', data });
    if (isCurrentSession()) await saveTokens(rotatedTokens);
    return requireTokens(tokens.userId);
  } catch (error) {
    if (!isCurrentSession()) throw error;
    if (hasErrorCode(error, 'inactive')) await endSession('inactive');
    else if (hasErrorCode(error, 'session_expired')) await endSession('sessionExpired');
    // The refresh failed, not the caller's request, so the caller must not see a refusal.
    throw error instanceof ApiError && error.isRefusal ? new ApiError(401, error) : error;
  }
}
