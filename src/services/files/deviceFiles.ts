import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { MINUTE_MS } from "contracts/timeZones";
import type { Files } from "src/services/files/Files";

/** On Android the receiving app may read the file after the share sheet has closed. */
const ANDROID_RETENTION_MS = 10 * MINUTE_MS;

export function createDeviceFiles(): Files {
  const directory = new Directory(Paths.cache, "exports");
  let removalTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function removeSharedFiles(): void {
    clearTimeout(removalTimeoutId);
    removalTimeoutId = undefined;
    if (directory.exists) {
      directory.delete();
    }
  }

  return {
    removeStaleFiles() {
      if (removalTimeoutId === undefined) {
        removeSharedFiles();
      }
    },

    async shareJsonFile(fileName, chunks) {
      removeSharedFiles();
      try {
        const file = new File(directory, fileName);
        file.create({ intermediates: true });
        for (const chunk of chunks) {
          file.write(chunk, { append: true });
        }
        await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
      } catch (error) {
        removeSharedFiles();
        throw error;
      }
      if (Platform.OS === "android") {
        removalTimeoutId = setTimeout(removeSharedFiles, ANDROID_RETENTION_MS);
      } else {
        removeSharedFiles();
      }
    },

    async pickFile() {
      // No MIME filter: Android's document providers label JSON files inconsistently.
      const { result: file } = await File.pickFileAsync();
      return (
        file && {
          byteCount: file.size,
          readBytes: () => file.bytes(),
          release() {
            // iOS returns a copy; Android returns the user's own document.
            if (Platform.OS === "ios") {
              file.delete();
            }
          },
        }
      );
    },
  };
}
