import type { FaxReceipt, FaxReport, FaxRequest } from '@flatleaf/contract/fax';

export interface FaxSubmission {
  request: FaxRequest;
  /** The uploaded file, within the size limit but not yet read. It lasts until `accept` settles. */
  path: string;
  size: number;
  /** A digest of the fields and the file. */
  fingerprint: string;
  idempotencyKey: string | undefined;
  /** The network address that the request came from. */
  address: string;
}

/** What stands behind the fax calls. */
export interface FaxService {
  /** Rejects with a `Refusal` when the fax will not be sent. */
  accept(submission: FaxSubmission): Promise<FaxReceipt>;
  findReceipt(installId: string, idempotencyKey: string): Promise<FaxReceipt | undefined>;
  report(serverJobId: string): Promise<FaxReport | undefined>;
  /** Rejects while no fax can be accepted. */
  checkHealth(): Promise<void>;
  close(): Promise<void>;
}
