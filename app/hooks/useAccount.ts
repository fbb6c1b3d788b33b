import { api } from '../api/client';
import type { Schemas } from '../api/types';
import { endSession, saveTokens, useSession } from '../store/session';

async function signIn(body: Schemas['SignInRequest']) {
  await saveTokens(await api.post('/auth/login', { body }));
}

/** Signs out at once, also offline. The server session then expires unused, since its tokens are deleted. */
async function signOut() {
  const { tokens } = useSession.getState();
  if (!tokens) return;
  await endSession('userRequest');
  await api.post('/auth/logout', { body: { refreshToken: tokens.refreshToken } }).catch(() => undefined);
}

const accountActions = {
  signIn,
  signOut,
  requestPasswordReset: (body: Schemas['ForgotPasswordRequest']) => api.post('/auth/forgot', { body }),
  changePassword: (body: Schemas['ChangePasswordRequest']) => api.put('/me/password', { body }),
};

/** Returns the account operations. They bypass TanStack Query, so that no password is kept in its cache. */
export function useAccount() {
  return accountActions;
}
