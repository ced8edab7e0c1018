import type { Files } from "src/services/files/Files";

interface FakeFiles extends Files {
  sharedFiles: { fileName: string; text: string }[];
  /** The contents of the file that the user picks, or null to cancel the picker. */
  pickedBytes: Uint8Array | null;
}

export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    sharedFiles: [],
    pickedBytes: null,
    shareJsonFile(fileName, chunks) {
      files.sharedFiles.push({ fileName, text: chunks.join("") });
      return Promise.resolve();
    },
    pickFile() {
      const bytes = files.pickedBytes;
      return Promise.resolve(
        bytes && {
          byteCount: bytes.length,
          readBytes: () => Promise.resolve(bytes),
          release: () => undefined,
        },
      );
    },
    removeStaleFiles: () => undefined,
  };
  return files;
}
