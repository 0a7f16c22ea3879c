/** Keeps the running copies of the app in step: one on a phone, any number of tabs in a browser. */
export interface Coordinator {
  /** Runs `work` when no other work of this name is running in any copy. Not re-entrant. */
  exclusively: <Result>(name: string, work: () => Promise<Result>) => Promise<Result>;
  /** Tells the other copies, and not this one. */
  announce: (topic: string, detail: string) => void;
  /** Returns the function that stops listening. */
  listen: (topic: string, hear: (detail: string) => void) => () => void;
}
