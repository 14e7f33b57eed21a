import { existsSync } from 'node:fs';
import path from 'node:path';

/** Runs with different ports share no export or result directory, so they can run at once. */
export const E2E_PORT = Number(process.env.E2E_PORT ?? 8090);
export const BASE_URL = `http://127.0.0.1:${E2E_PORT}`;

/** The headless shell comes first, because it opens a page in a fraction of the time. */
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function findChromiumPath(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error(`PATH contains none of ${CHROMIUM_COMMANDS.join(', ')}: set CHROMIUM_PATH`);
  }
  return executablePath;
}
