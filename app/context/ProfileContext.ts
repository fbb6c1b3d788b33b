import { createContext, useContext } from 'react';

import type { Schemas } from '../api/types';

export const ProfileContext = createContext<Schemas['Profile'] | null>(null);

/** Returns the signed-in user. Signed-in screens render only once the profile is cached or loaded. */
export function useProfile() {
  const profile = useContext(ProfileContext);
  if (!profile) throw new Error('useProfile requires a signed-in user');
  return profile;
}
