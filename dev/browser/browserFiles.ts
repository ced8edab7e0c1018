import type { Files } from "src/services/files/Files";

function showFileChooser(): Promise<File | undefined> {
  const input = Object.assign(document.createElement("input"), { type: "file" });
  return new Promise((resolve) => {
    input.addEventListener("change", () => resolve(input.files?.[0]));
    input.addEventListener("cancel", () => resolve(undefined));
    input.click();
  });
}

/** Downloads in place of the share sheet, and uploads in place of the document picker. */
export const browserFiles: Files = {
  shareJsonFile(fileName, chunks) {
    const url = URL.createObjectURL(new Blob(chunks, { type: "application/json" }));
    Object.assign(document.createElement("a"), { href: url, download: fileName }).click();
    URL.revokeObjectURL(url);
    return Promise.resolve();
  },
  async pickFile() {
    const file = await showFileChooser();
    return file
      ? {
          byteCount: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
          release: () => undefined,
        }
      : null;
  },
  removeStaleFiles: () => undefined,
};
