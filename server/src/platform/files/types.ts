/** Keys are paths with forward slashes, made by the server and never by a client. */
export type FileStore = {
  /** Readers see all of the file or none of it. Once this resolves, it survives a power cut. */
  write(key: string, bytes: Uint8Array): Promise<void>;
  read(key: string): Promise<Buffer | undefined>;
  removeFolder(folder: string): Promise<void>;
  /** The keys of all files under a folder. */
  list(folder: string): AsyncIterable<string>;
};
