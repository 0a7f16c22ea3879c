import { once } from 'node:events';
import { createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import { createInterface } from 'node:readline';
import { buffer } from 'node:stream/consumers';

export interface HfaxdJob {
  parameters: Record<string, string>;
  document?: Buffer;
}

export interface StandInHfaxd {
  url: string;
  /** Every job that would have been dialled. */
  submissions: HfaxdJob[];
  /** What a job's STATE and STATUS become when it is submitted. */
  outcome: { STATE: string; STATUS: string };
  /** Runs before and after each command. It can wait, or throw to cut the connection. */
  interfere: (verb: string, when: 'before' | 'after') => unknown;
  /** Forgets all jobs, as HylaFAX does with old ones. */
  clear: () => void;
  close: () => Promise<void>;
}

async function portOf(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Speaks the part of HylaFAX's protocol that the server uses, with the replies of version 6.0.7. */
export async function startHfaxd({ keepDocuments = true } = {}): Promise<StandInHfaxd> {
  const jobs = new Map<string, HfaxdJob>();
  const sockets = new Set<Socket>();
  let lastId = 0;

  async function converse(socket: Socket): Promise<void> {
    const say = (reply: string) => socket.write(`${reply}\r\n`);
    const passive = createServer();
    let arriving: Promise<Buffer | undefined> | undefined;
    let document: Buffer | undefined;
    let job: HfaxdJob = { parameters: {} };
    let unsubmitted = '';

    const commands: Record<string, (...words: string[]) => string | Promise<string>> = {
      USER: () => '331 Password required.',
      PASS: () => '230 User logged in.',
      TYPE: () => '200 Type set to Image.',
      async PASV() {
        const port = await portOf(passive);
        arriving = once(passive, 'connection')
          .then(([data]) => buffer(data as Socket))
          .catch(() => undefined);
        return `227 Entering Passive Mode (127,0,0,1,${port >> 8},${port & 255})`;
      },
      async STOT() {
        say('150 FILE: /tmp/doc1.ps (Opening new data connection).');
        document = await arriving;
        return '226 Transfer complete (FILE: /tmp/doc1.ps).';
      },
      JNEW() {
        job = { parameters: {}, document: keepDocuments ? document : undefined };
        jobs.set((unsubmitted = String(++lastId)), job);
        return `200 New job created: jobid: ${lastId} groupid: ${lastId}.`;
      },
      JPARM(name, value) {
        if (value === undefined) return `213 ${job.parameters[name] ?? ''}`;
        job.parameters[name] = value.replaceAll('"', '');
        return `213 ${name} set to ${value}.`;
      },
      JSUBM(id) {
        unsubmitted = '';
        Object.assign(job.parameters, hfaxd.outcome);
        hfaxd.submissions.push(job);
        return `200 Job ${id} submitted.`;
      },
      JOB(id) {
        job = jobs.get(id) ?? { parameters: {} };
        if (job.parameters.STATE) return `200 Current job: jobid: ${id} groupid: ${id}.`;
        return jobs.has(id)
          ? `500 Cannot set job ${id}; invalid or corrupted job description file.`
          : `500 Cannot set job ${id}; job does not exist (No such file or directory).`;
      },
      JDELE: (id) => (jobs.delete(id) ? `200 Job ${id} deleted.` : '500 No such job.'),
    };

    try {
      say('220 Stand-in server ready.');
      for await (const line of createInterface(socket)) {
        const [verb, ...words] = line.split(' ');
        await hfaxd.interfere(verb, 'before');
        const reply = await commands[verb](...words);
        await hfaxd.interfere(verb, 'after');
        say(reply);
      }
    } finally {
      jobs.delete(unsubmitted);
      passive.close();
    }
  }

  const server = createServer({ noDelay: true }, (socket) => {
    const hangUp = () => sockets.delete(socket.destroy());
    sockets.add(socket.on('error', hangUp));
    converse(socket).then(hangUp, hangUp);
  });
  const hfaxd: StandInHfaxd = {
    url: `hylafax://anyone:anything@127.0.0.1:${await portOf(server)}`,
    submissions: [],
    outcome: { STATE: 'DONE', STATUS: '' },
    interfere: () => undefined,
    clear: () => jobs.clear(),
    async close() {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), 'close');
    },
  };
  return hfaxd;
}
