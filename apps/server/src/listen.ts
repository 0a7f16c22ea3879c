import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';

/** Long enough for 20 MB over a poor mobile connection. */
export const UPLOAD_TIMEOUT_MS = 15 * 60_000;

interface Listener {
  url: string;
  /** Stops listening, and gives the requests under way `graceMs` to finish. */
  close: (graceMs: number) => Promise<void>;
}

export async function listen(app: RequestListener, host: string, port: number): Promise<Listener> {
  const server = createServer({ requestTimeout: UPLOAD_TIMEOUT_MS }, app).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    async close(graceMs) {
      const cutOff = setTimeout(() => server.closeAllConnections(), graceMs);
      await once(server.close(), 'close');
      clearTimeout(cutOff);
    },
  };
}
