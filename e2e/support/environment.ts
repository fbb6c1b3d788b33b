import { existsSync } from 'node:fs';
import path from 'node:path';

export const API_PORT = Number(process.env.E2E_API_PORT ?? 18080);
export const PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT ?? 18081);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** This database is dropped and created again by each run. */
export const DATABASE_URL = process.env.E2E_DATABASE_URL ?? 'postgres://localhost:5432/tapshift_e2e';

export const ORGANIZATION_TIMEZONE = 'Europe/Berlin';

/** Returns CHROMIUM_PATH, or the first Chromium or Chrome on PATH. */
export function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}
