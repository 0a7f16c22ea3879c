import { pipeline } from 'node:stream/promises';

import { Client, enterPassiveModeIPv4 } from 'basic-ftp';

const DEFAULT_PORT = 4559;

/** Lends a logged-in connection to hfaxd, HylaFAX's server, which speaks a dialect of FTP. */
export async function withHfaxd<Result>(
  url: URL,
  use: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client();
  client.ftp.ipFamily = 4;
  try {
    await client.connect(url.hostname, Number(url.port) || DEFAULT_PORT);
    await client.login(decodeURIComponent(url.username), decodeURIComponent(url.password));
    return await use(client);
  } finally {
    client.close();
  }
}

/** Uploads with STOT, whose files hfaxd cleans up, and returns the name that it chose. */
export async function uploadDocument(
  { ftp }: Client,
  document: AsyncIterable<Uint8Array>,
): Promise<string> {
  await ftp.request('TYPE I');
  await enterPassiveModeIPv4(ftp);
  let opening = '';
  let sent: Promise<void> | undefined;
  await ftp.handle('STOT', (reply, task) => {
    if (reply instanceof Error) return task.reject(reply);
    if (reply.code >= 200) return task.resolve(reply);
    opening = reply.message;
    sent ??= pipeline(document, ftp.dataSocket!);
    sent.catch((error: Error) => task.reject(error));
  });
  // hfaxd reports success for a transfer that broke off, too.
  await sent;
  return fieldOf(opening, /FILE: (\S+)/);
}

/** A parameter of the current job. */
export async function readParameter(client: Client, name: string): Promise<string> {
  const { message } = await client.send(`JPARM ${name}`);
  return message.replace(/^\d{3}[ -]?/gm, '').trim();
}

export function fieldOf(reply: string, pattern: RegExp): string {
  const field = pattern.exec(reply)?.[1];
  if (!field) throw new Error(`HylaFAX gave an unexpected reply: ${reply}`);
  return field;
}
