import type { Bytes } from '../model/bytes';

/** What a running job can ask of the app. */
export interface JobTools {
  progress: (fraction: number) => void;
  /** The bytes of a part listed under build/parts. */
  loadPart: (name: string) => Promise<Bytes>;
}

/**
 * A job takes one object and returns plain data, in which bytes are `Uint8Array`s. A function at
 * the top level of the input stays in the app, and the job gets an async stub that takes one
 * argument: that is how large files stream in and out.
 */
export type Job = (input: never, tools: JobTools) => unknown;

const modules = new Map<string, unknown>();

/** Imports a part that is code, once in each worker. */
export async function importPart<Module>(name: string, tools: JobTools): Promise<Module> {
  if (!modules.has(name)) {
    const code = new Blob([await tools.loadPart(name)], { type: 'text/javascript' });
    const address = URL.createObjectURL(code);
    modules.set(name, await import(address));
    URL.revokeObjectURL(address);
  }
  return modules.get(name) as Module;
}
