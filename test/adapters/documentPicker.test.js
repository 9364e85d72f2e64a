/** Tests when the document picker adapter copies a document, and that it deletes only copies. */
import { isRunningInExpoGo } from "expo";
import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";
import { createDeviceDocumentPicker } from "../../src/adapters/documentPicker.js";

const mockDeletedUris = [];

jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  File: class {
    constructor(uri) {
      this.delete = () => mockDeletedUris.push(uri);
    }
  },
}));

test.each([
  { platform: "android", isExpoGo: true, expected: false },
  { platform: "android", isExpoGo: false, expected: true },
  { platform: "ios", isExpoGo: true, expected: true },
])(
  "on $platform with isExpoGo $isExpoGo, copyToCacheDirectory is $expected",
  async ({ platform, isExpoGo, expected }) => {
    jest.replaceProperty(Platform, "OS", platform);
    isRunningInExpoGo.mockReturnValue(isExpoGo);
    getDocumentAsync.mockResolvedValue({ canceled: true });

    await createDeviceDocumentPicker().pickZipFile();

    expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(expected);
  },
);

test("deletes a cached copy but never the rider's original document", async () => {
  const { deleteCopy } = createDeviceDocumentPicker();

  await deleteCopy("content://downloads/document/1");
  await deleteCopy("file:///cache/DocumentPicker/1.zip");

  expect(mockDeletedUris).toEqual(["file:///cache/DocumentPicker/1.zip"]);
});
