import type { Client } from 'basic-ftp';

import { paperAt } from '../paper';
import { fieldOf, readParameter, uploadDocument, withHfaxd } from './hfaxd';
import { LINE_HOURS, type CallRef, type CallState, type FaxLine } from './line';
import { REASONS } from './reasons';

/** In millimetres, rounded the way HylaFAX recognises them. */
const SHEETS = {
  a4: { PAGEWIDTH: 209, PAGELENGTH: 296 },
  letter: { PAGEWIDTH: 215, PAGELENGTH: 279 },
};

/** HylaFAX's own wording can hold paths on its machine, so it never reaches a sender. */
const FAILURES: [RegExp, string][] = [
  [/busy/i, REASONS.busy],
  [/no answer from/i, REASONS.noAnswer],
  [/no carrier|T\.30 T1|ring detected/i, REASONS.notAFax],
  [/dial ?tone/i, REASONS.lineDown],
  [/conver(t|sion)/i, REASONS.unprintable],
  [/aborted/i, REASONS.stopped],
  [/kill time/i, REASONS.tooLate],
  [/transmit|no response|disconnect|hang ?up|DCN/i, REASONS.brokenOff],
];

interface Redialling {
  dials: number;
  redialSeconds: number;
}

const twoDigits = (...parts: number[]): string =>
  parts.map((part) => String(Math.floor(part)).padStart(2, '0')).join('');

export function createHylafaxLine(url: URL, { dials, redialSeconds }: Redialling): FaxLine {
  return {
    // All on one connection, because hfaxd drops an unsubmitted job when its connection ends.
    call: ({ faxId, toNumber, pdf }, mayStart) =>
      withHfaxd(url, async (client) => {
        const document = await uploadDocument(client, pdf);
        const callId = fieldOf((await client.send('JNEW')).message, /jobid: (\d+)/);
        // Of what the sender typed, only the number's digits are here. The rest is in the PDF.
        const parameters = {
          FROMUSER: 'Flatleaf',
          NOTIFYADDR: 'flatleaf@localhost',
          NOTIFY: 'none',
          DIALSTRING: `"${toNumber}"`,
          JOBINFO: `"${faxId}"`,
          VRES: 196,
          ...SHEETS[paperAt(toNumber)],
          PAGECHOP: 'none',
          MAXDIALS: dials,
          MAXTRIES: 3,
          RETRYTIME: twoDigits(redialSeconds / 60, redialSeconds % 60),
          LASTTIME: twoDigits(0, LINE_HOURS, 0),
          DOCUMENT: document,
        };
        for (const [name, value] of Object.entries(parameters)) {
          await client.send(`JPARM ${name} ${value}`);
        }
        if (await mayStart(callId)) await client.send(`JSUBM ${callId}`);
      }),

    stateOf: (call) => withHfaxd(url, (client) => readState(client, call)),

    forget: (call) =>
      withHfaxd(url, async (client) => {
        const { kind } = await readState(client, call);
        if (kind === 'delivered' || kind === 'failed') await client.send(`JDELE ${call.callId}`);
      }),
  };
}

async function readState(client: Client, { callId, faxId }: CallRef): Promise<CallState> {
  const { code, message } = await client.sendIgnoringError(`JOB ${callId}`);
  if (message.includes('does not exist')) return { kind: 'absent' };
  // A job's file stays empty until the connection that made it submits it.
  if (message.includes('invalid or corrupted job')) return { kind: 'held' };
  if (code !== 200) throw new Error(`HylaFAX cannot read a job: ${message}`);

  const state = await readParameter(client, 'STATE');
  if (state === 'SUSPENDED') return { kind: 'held' };
  if ((await readParameter(client, 'JOBINFO')) !== faxId) return { kind: 'absent' };
  if (state === 'DONE') return { kind: 'delivered' };
  if (state !== 'FAILED') return { kind: 'under-way' };

  const status = await readParameter(client, 'STATUS');
  const reason = FAILURES.find(([wording]) => wording.test(status))?.[1] ?? REASONS.other;
  return { kind: 'failed', reason };
}
