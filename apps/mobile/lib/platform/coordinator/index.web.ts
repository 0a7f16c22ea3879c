import type { Coordinator } from './types';

export function createCoordinator(): Coordinator {
  const channel = new BroadcastChannel('flatleaf');
  return {
    exclusively: (name, work) => navigator.locks.request(name, work),
    announce: (topic, detail) => channel.postMessage([topic, detail]),
    listen(topic, hear) {
      const receive = ({ data }: MessageEvent<[string, string]>): void => {
        if (data[0] === topic) hear(data[1]);
      };
      channel.addEventListener('message', receive);
      return () => channel.removeEventListener('message', receive);
    },
  };
}
