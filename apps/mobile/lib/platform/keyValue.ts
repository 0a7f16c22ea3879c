/** The part of AsyncStorage that the app uses. It is small and can be lost: see docs/storage.md. */
export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}
