import { execFileSync } from 'node:child_process';
import { cp, mkdir, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { TEST_NUMBERS } from '../backend/test-numbers';

/** Where .ci/run unpacks Debian's hylafax-server, hylafax-client and iaxmodem. */
export const PROGRAMS = '/opt/flatleaf-fax-lab';

export const LOGIN = { user: 'flatleaf', password: 'lab-only' };

/** Ports are wired in pairs: the sender's to the receiver's, the redialler's to busy-tone.ts. */
const MODEMS = ['sender', 'receiver', 'redialler'];
const FIRST_IAX_PORT = 4570;

type Settings = Record<string, string | number>;

const lines = (settings: Settings, separator: string): string =>
  Object.entries(settings)
    .map(([name, value]) => `${name}${separator}${value}\n`)
    .join('');

/** Writes HylaFAX's spool and the modems' settings into the lab's folder. */
export async function furnishLab(lab: string): Promise<void> {
  const spool = join(lab, 'spool');
  const tools = join(PROGRAMS, 'usr/lib/hylafax/bin');
  const put = (path: string, text: string, mode = 0o644): Promise<void> =>
    writeFile(join(spool, path), text, { mode });

  await cp(join(PROGRAMS, 'var/spool/hylafax'), spool, { recursive: true });
  await mkdir(join(lab, 'modems'));
  for (const file of ['dialrules', 'lutRS18.pcf']) {
    await cp(join(PROGRAMS, 'etc/hylafax', file), join(spool, 'etc', file));
  }
  await symlink('pdf2fax.gs', join(spool, 'bin/pdf2fax'));
  await put('etc/setup.cache', 'GSRIP=/usr/bin/gs\n');
  await put('etc/xferfaxlog', '');

  const hash = execFileSync('openssl', ['passwd', '-6', LOGIN.password], { encoding: 'utf8' });
  await put('etc/hosts.hfaxd', `^${LOGIN.user}@:100:${hash.trim()}:\n`, 0o600);

  const isBusy = `grep -qxF 'number:${TEST_NUMBERS.busy}' "sendq/q$1"`;
  const choose = `if ${isBusy}; then echo Modem: shm_redialler; else echo Modem: shm_sender; fi`;
  await put('bin/choose-modem', `#!/bin/sh\n${choose}\n`, 0o755);

  const dialling = {
    CountryCode: 1,
    AreaCode: 202,
    LongDistancePrefix: 1,
    InternationalPrefix: '011',
    DialStringRules: 'etc/dialrules',
    UUCPLockDir: join(spool, 'tmp'),
  };
  const scheduler = {
    ...dialling,
    SendFaxCmd: join(tools, 'faxsend'),
    JobControlCmd: 'bin/choose-modem',
    MaxBatchJobs: 1,
    NotifyCmd: '/bin/true',
    WedgedCmd: '/bin/true',
  };
  await put('etc/config', lines(scheduler, ': '));

  for (const [index, name] of MODEMS.entries()) {
    const modem = {
      device: `/dev/shm/${name}`,
      owner: 'uucp:uucp',
      mode: 660,
      port: FIRST_IAX_PORT + index,
      server: `127.0.0.1:${FIRST_IAX_PORT + (index ^ 1)}`,
      refresh: 0,
      codec: 'slinear',
    };
    await writeFile(join(lab, 'modems', name), lines(modem, ' '));

    const getty = {
      ...dialling,
      FAXNumber: `+1202555019${index}`,
      LocalIdentifier: 'Flatleaf',
      ModemType: 'Class1',
      Class1TMConnectDelay: 400,
      RingsBeforeAnswer: name === 'receiver' ? 1 : 0,
      TagLineFont: 'etc/lutRS18.pcf',
      TagLineFormat: '"%%l|%c|%%P/%%T"',
      FaxRcvdCmd: '/bin/true',
    };
    await put(`etc/config.shm_${name}`, lines(getty, ': '));
  }
  execFileSync('chown', ['-R', 'uucp:uucp', lab]);
}
