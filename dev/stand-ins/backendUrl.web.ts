import { BACKEND_PORT } from '../backend/ports';

/** Each browser test starts a backend of its own, and leaves its address here. */
export const backendUrl =
  localStorage.getItem('dev.backendUrl') ?? `http://127.0.0.1:${BACKEND_PORT}`;
