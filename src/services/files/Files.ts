interface PickedFile {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Removes the app's temporary copy, if the picker made one. The original is never changed. */
  release(): void;
}

export interface Files {
  /** Joins `chunks` into one file and opens the share sheet. Also resolves on cancel. */
  shareJsonFile(fileName: string, chunks: string[]): Promise<void>;
  /** Resolves with null on cancel. */
  pickFile(): Promise<PickedFile | null>;
  /** Removes the copies that `shareJsonFile` left, except one that another app may be reading. */
  removeStaleFiles(): void;
}
