import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { E2E_PORT } from './environment';

export const REAL_SERVER_PORT = E2E_PORT + 1000;

const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');
const TEMPORARY_NAME = `e2e_${E2E_PORT}`;
const DATABASE_NAME = `voltdeck_tmp_${TEMPORARY_NAME}`;

/** The real server on an empty PostgreSQL database, which it drops on exit. */
export const REAL_SERVER = {
  command: `poetry -C server run python ../dev/run_server.py --port ${REAL_SERVER_PORT} --temporary ${TEMPORARY_NAME}`,
  url: `http://127.0.0.1:${REAL_SERVER_PORT}/health`,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
} satisfies PlaywrightTestConfig['webServer'];

/** Runs `voltdeck-server` on the database of `REAL_SERVER`, and returns its output. */
export function runServerCli(...cliArguments: string[]): string {
  const databaseUrl = new URL(process.env.DATABASE_URL || 'postgresql:///');
  databaseUrl.pathname = DATABASE_NAME;
  return execFileSync('poetry', ['-C', 'server', 'run', 'voltdeck-server', ...cliArguments], {
    cwd: REPOSITORY_DIRECTORY,
    encoding: 'utf8',
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl.href,
      FIRMWARE_DIRECTORY: path.join(REPOSITORY_DIRECTORY, 'dev/.firmware', DATABASE_NAME),
    },
  });
}
