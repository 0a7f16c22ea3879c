import type { Bytes } from '../model/bytes';
import type { FromWorker, ToWorker } from '../model/protocol';
import type { Transport } from './types';

/** A live frame is handed over, not copied. Bytes are copied, since their job may have to run again. */
function framesIn(message: ToWorker): ImageBitmap[] {
  const values = message.type === 'start' ? Object.values(message.input) : [];
  return values.filter((value) => value instanceof ImageBitmap);
}

/** Runs the engine in Web Workers. Their code is the part named `worker`. */
export function createWorkerTransport(loadPart: (name: string) => Promise<Bytes>): Transport {
  let address: string | undefined;

  async function startWorker(): Promise<Worker> {
    address ??= URL.createObjectURL(
      new Blob([await loadPart('worker')], { type: 'text/javascript' }),
    );
    return new Worker(address);
  }

  return {
    loadPart,
    spawn({ onMessage, onDeath }) {
      const life = new AbortController();
      const die = (): void => {
        if (life.signal.aborted) return;
        stop();
        onDeath();
      };
      const started = startWorker().then((worker) => {
        const hear = ({ data }: MessageEvent<FromWorker>): void => onMessage(data);
        worker.addEventListener('message', hear, life);
        worker.addEventListener('error', die, life);
        return worker;
      }, die);
      const stop = (): void => {
        life.abort();
        void started.then((worker) => worker?.terminate());
      };
      return {
        send: (message) =>
          void started.then((worker) => worker?.postMessage(message, framesIn(message))).catch(die),
        stop,
      };
    },
  };
}
