import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { readStoredValue, writeStoredValue } from './storedValue';

const STORAGE_KEY = 'installation';

const installationSchema = z.object({ version: z.literal(1), id: z.string() });

/** Returns a random id of this installation. It serves as the device token, since there is no push vendor to issue one. */
export async function getInstallationId() {
  const stored = await readStoredValue(STORAGE_KEY, installationSchema).catch(() => undefined);
  if (stored) return stored.id;
  const installation = { version: 1, id: randomUUID() };
  await writeStoredValue(STORAGE_KEY, installation);
  return installation.id;
}
