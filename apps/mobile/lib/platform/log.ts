/** Records a failure of background work that loses nothing and that the user cannot act on. */
export function logFault(error: unknown): void {
  console.warn(error);
}
