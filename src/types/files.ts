export interface TransferOptions {
  signal: AbortSignal;
  onProgress(receivedBytes: number, totalBytes: number | undefined): void;
}

export interface TransferReply {
  status: number;
  /** The size that the file should have, where the reply told it. */
  expectedBytes?: number;
}

export interface StoredFile {
  name: string;
  bytes: number;
}

/**
 * The app's download folder. Files go by bare name, since iOS moves the folder
 * between launches.
 */
export interface Files {
  /**
   * Writes a reply's body to a file, whatever its status, and may leave it
   * short. Rejects when the transfer breaks or is aborted.
   */
  transfer(
    url: string,
    name: string,
    options: TransferOptions,
  ): Promise<TransferReply>;
  list(): Promise<StoredFile[]>;
  readText(name: string): Promise<string>;
  /** Up to `count` bytes from the start of a file, without reading the rest. */
  readStart(name: string, count: number): Promise<number[]>;
  /** Replaces `to` if it exists. */
  rename(from: string, to: string): Promise<void>;
  /** Does nothing if there is no such file. */
  remove(name: string): Promise<void>;
  freeBytes(): Promise<number>;
  /** An address for the player or the PDF view, good for this launch only. */
  uriOf(name: string): Promise<string>;
}
