import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { furnishLab, LOGIN, PROGRAMS } from './spool';

const START_LIMIT_MS = 120_000;

export interface FaxLab {
  /** The server's `HYLAFAX_URL`. */
  url: string;
  /** The TIFF files that the far end has received, oldest first. */
  received: () => Promise<Buffer[]>;
  close: () => Promise<void>;
}

/**
 * A real HylaFAX whose software modems call each other. The busy test number is busy, and any other
 * reaches a modem that receives. It needs Linux and root.
 */
export async function startFaxLab(): Promise<FaxLab> {
  if (!existsSync(PROGRAMS))
    throw new Error(`HylaFAX is missing: .ci/run unpacks it in ${PROGRAMS}.`);
  if (process.getuid?.() !== 0) throw new Error('The fax lab needs root.');

  // Not TMPDIR, which HylaFAX's own user may be unable to enter.
  const lab = await mkdtemp('/tmp/flatleaf-fax-lab-');
  await furnishLab(lab);
  const port = await freePort();
  const script = ['bash', 'exchange.sh', PROGRAMS, lab, String(port), process.execPath];
  const namespaces = ['--pid', '--mount-proc', '--kill-child'];
  const exchange = spawn('unshare', [...namespaces, ...script], {
    cwd: import.meta.dirname,
    stdio: ['pipe', 'ignore', 'inherit'],
  });
  const ended = once(exchange, 'exit');

  async function close(): Promise<void> {
    exchange.stdin.destroy();
    await ended;
    await rm(lab, { recursive: true, force: true });
  }

  const deadline = Date.now() + START_LIMIT_MS;
  while (!existsSync(join(lab, 'ready'))) {
    if (exchange.exitCode !== null || Date.now() > deadline) {
      await close();
      throw new Error('The fax lab did not start.');
    }
    await sleep(200);
  }

  return {
    url: `hylafax://${LOGIN.user}:${LOGIN.password}@127.0.0.1:${port}`,
    async received() {
      const inbox = join(lab, 'spool/recvq');
      const names = (await readdir(inbox)).filter((name) => name.endsWith('.tif')).sort();
      return Promise.all(names.map((name) => readFile(join(inbox, name))));
    },
    close,
  };
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
