import type { Services } from '../lib/features/services';
import { createRequiredContext } from './required';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');

/**
 * Makes the hook for one of a feature's long-lived objects, such as a queue. It is built from the
 * services when first used, and every caller gets the same one.
 */
export function serviceHook<Value>(build: (services: Services) => Value): () => Value {
  const built = new WeakMap<Services, Value>();
  return function useBuilt() {
    const services = useServices();
    const value = built.get(services) ?? build(services);
    built.set(services, value);
    return value;
  };
}
