import { once } from 'node:events';
import { spawn } from 'node:child_process';
import { open } from 'node:fs/promises';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import manifest from '../package.json' with { type: 'json' };
import { localUrl } from './local-settings';

const REPOSITORY_ROOT = fileURLToPath(new URL('..', import.meta.url));
/** The arguments that `npm start` passes to Node. */
const NODE_ARGUMENTS = manifest.scripts.start.split(' ').slice(1);
const HEALTH_POLL_INTERVAL_MS = 50;

export interface ServerProcess {
  url: string;
  pid: number;
  /** The exit code, or the signal that ended the process. Null while it runs. */
  getExitStatus(): number | NodeJS.Signals | null;
  /** Sends `signal` and waits for the process to exit. */
  stopProcess(signal?: NodeJS.Signals): Promise<void>;
}

interface ServerProcessOptions {
  port: number;
  environment: Record<string, string>;
  logPath: string;
}

async function isHealthy(url: string): Promise<boolean> {
  const response = await fetch(`${url}/health`).catch(() => null);
  return response?.ok ?? false;
}

/** Starts the output of `npm run build` with only `environment`, and waits until it is healthy. */
export async function startServerProcess({
  port,
  environment,
  logPath,
}: ServerProcessOptions): Promise<ServerProcess> {
  const logFile = await open(logPath, 'a');
  const child = spawn(process.execPath, NODE_ARGUMENTS, {
    cwd: REPOSITORY_ROOT,
    env: { ...environment, NODE_ENV: 'production', PORT: String(port) },
    stdio: ['ignore', logFile.fd, 'inherit'],
  });
  const exited = once(child, 'exit');
  await logFile.close();

  const url = localUrl(port);
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null)
      throw new Error(`The server exited with code ${child.exitCode} at startup.`);
    await delay(HEALTH_POLL_INTERVAL_MS);
  }
  return {
    url,
    pid: Number(child.pid),
    getExitStatus: () => child.exitCode ?? child.signalCode,
    async stopProcess(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}
