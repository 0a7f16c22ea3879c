import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import manifest from '../../package.json' with { type: 'json' };

const SERVER = fileURLToPath(new URL('../../apps/server/', import.meta.url));
export const SERVER_MAIN = `${SERVER}dist/main.js`;
const NODE_FLAGS = manifest.scripts.server.match(/--\S+/g) ?? [];

export interface RunningServer {
  url: string;
  pid: number;
  logLines: string[];
  /** Gives the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

export function buildServer(): void {
  execFileSync(process.execPath, ['--import', 'tsx', 'build.ts'], { cwd: SERVER });
}

/** The built server as an operator runs it, with no settings but `env`, on a free port. */
export async function runServer(env: Record<string, string>): Promise<RunningServer> {
  const child = spawn(process.execPath, [...NODE_FLAGS, SERVER_MAIN], {
    env: { NODE_ENV: 'production', PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'close');
  const logLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('"Listening"')) resolve((JSON.parse(line) as { url: string }).url);
    });
    void exited.then(() => reject(new Error(`The server ended:\n${logLines.join('\n')}`)));
  });
  return {
    url,
    pid: child.pid!,
    logLines,
    async stop(signal) {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
