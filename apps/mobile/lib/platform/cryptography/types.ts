import type { Bytes } from '@flatleaf/engine/model/bytes';

export interface Cryptography {
  uuid: () => string;
  randomBytes: (count: number) => Bytes;
  sha256: (bytes: Bytes) => Promise<Bytes>;
  /** AES-256-GCM: a 12-byte nonce, the ciphertext and a 16-byte tag. */
  encrypt: (key: Bytes, clear: Bytes) => Promise<Bytes>;
  /** Rejects when the key is wrong or the bytes were changed. */
  decrypt: (key: Bytes, sealed: Bytes) => Promise<Bytes>;
}
