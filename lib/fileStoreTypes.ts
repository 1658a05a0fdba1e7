import type { FileVault } from "@/services/sync/types";

/** Where the vault's bytes live: the documents folder on a phone, IndexedDB in a browser. */
export interface FileStore extends FileVault {
  adopt(name: string, uri: string): Promise<void>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  names(): Promise<string[]>;
  /** 0 for a missing file. */
  size(name: string): Promise<number>;
  bytes(name: string): Promise<Uint8Array>;
  /** For showing it now. Store the name, never this. */
  uri(name: string): Promise<string>;
  /** The size of what a picker or the compressor returned. */
  temporarySize(uri: string): Promise<number>;
  /** Frees a picker's or the compressor's copy. Never touches the user's own files. */
  discardTemporary(uri: string): void;
}
