import { z } from 'zod';
import { create } from 'zustand';

import { removeQueryCache } from '../api/queryPersister';
import type { Schemas } from '../api/types';
import type { SecureStorage } from '../services/types';
import { resetUserPreferences } from './preferences';

const STORAGE_KEY = 'session';

const storedSessionSchema = z.object({
  version: z.literal(1),
  tokens: z.object({ accessToken: z.string(), refreshToken: z.string(), userId: z.string() }),
});

export type SignOutReason = 'userRequest' | 'inactive' | 'sessionExpired';

interface SessionState {
  tokens: Schemas['Tokens'] | null;
  /** The session that ended last, so that the sign-in screen can say why. */
  endedSession: { userId: string; reason: SignOutReason } | null;
}

export const useSession = create<SessionState>(() => ({ tokens: null, endedSession: null }));

let secureStorage: SecureStorage;

/** Loads the stored session. The app calls it once, before it renders. */
export async function restoreSession(storage: SecureStorage) {
  secureStorage = storage;
  // An unreadable item, for example after Android's keystore was reset, requires a new sign-in.
  const tokens = await readTokens().catch(() => null);
  useSession.setState({ tokens, endedSession: null });
}

async function readTokens() {
  const json = await secureStorage.getItem(STORAGE_KEY);
  return json === null ? null : storedSessionSchema.parse(JSON.parse(json)).tokens;
}

/** Stores the tokens before using them: the server revokes a session whose stored token is two rotations old. */
export async function saveTokens(tokens: Schemas['Tokens']) {
  await secureStorage.setItem(STORAGE_KEY, JSON.stringify({ version: 1, tokens }));
  useSession.setState({ tokens, endedSession: null });
}

/** Removes the tokens and the cached server data. Queued clock events and reports stay. */
export async function endSession(reason: SignOutReason) {
  const { tokens } = useSession.getState();
  if (!tokens) return;
  useSession.setState({ tokens: null, endedSession: { userId: tokens.userId, reason } });
  await Promise.all([
    secureStorage.removeItem(STORAGE_KEY),
    removeQueryCache(tokens.userId),
    resetUserPreferences(),
  ]);
}
