import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { MINUTE_MS } from "contracts/timeZones";
import { createDeviceFiles } from "src/services/files/deviceFiles";

const mockCache = { text: null };

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: {},
  Directory: class {
    exists = true;
    delete() {
      mockCache.text = null;
    }
  },
  File: class {
    static pickFileAsync = jest.fn();
    create() {
      mockCache.text = "";
    }
    write(chunk, { append }) {
      mockCache.text = append ? mockCache.text + chunk : chunk;
    }
  },
}));

afterEach(() => jest.restoreAllMocks());

it("removes the file on iOS when the share sheet closes", async () => {
  let sharedText;
  shareAsync.mockImplementationOnce(async () => (sharedText = mockCache.text));

  await createDeviceFiles().shareJsonFile("a.json", ["[", "]"]);

  expect(sharedText).toBe("[]");
  expect(mockCache.text).toBeNull();
});

it("keeps the file for 10 minutes on Android", async () => {
  jest.replaceProperty(Platform, "OS", "android");

  await createDeviceFiles().shareJsonFile("a.json", ["[]"]);

  expect(mockCache.text).toBe("[]");
  jest.advanceTimersByTime(10 * MINUTE_MS);
  expect(mockCache.text).toBeNull();
});

it("removes a file that an earlier process left", () => {
  mockCache.text = "[]";

  createDeviceFiles().removeStaleFiles();

  expect(mockCache.text).toBeNull();
});

it("does not treat a file that was just shared on Android as stale", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const files = createDeviceFiles();
  await files.shareJsonFile("a.json", ["[]"]);

  files.removeStaleFiles();

  expect(mockCache.text).toBe("[]");
});

it("removes the file if sharing fails", async () => {
  shareAsync.mockRejectedValueOnce(new Error("No share sheet"));

  await expect(createDeviceFiles().shareJsonFile("a.json", ["[]"])).rejects.toThrow("No share");

  expect(mockCache.text).toBeNull();
});

it.each([
  ["ios", 1],
  ["android", 0],
])("on %s, releasing a picked file deletes it %i times", async (platform, expectedCount) => {
  jest.replaceProperty(Platform, "OS", platform);
  const file = { size: 2, delete: jest.fn() };
  File.pickFileAsync.mockResolvedValueOnce({ result: file, canceled: false });

  const pickedFile = await createDeviceFiles().pickFile();
  pickedFile.release();

  expect(file.delete).toHaveBeenCalledTimes(expectedCount);
});
