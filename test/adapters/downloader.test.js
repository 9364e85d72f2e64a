/** Tests that the download adapter passes a URL that java.net.URI accepts. */
import { File } from "expo-file-system";
import { createDeviceDownloader } from "../../src/adapters/downloader.js";

jest.mock("expo-file-system", () => ({
  Paths: {},
  File: class {
    static createDownloadTask = jest.fn(() => ({ downloadAsync() {}, release() {} }));
  },
}));

test.each([
  ["https://a.test/feed.zip?ids[]=1|2", "https://a.test/feed.zip?ids%5B%5D=1%7C2"],
  ["https://a.test/System Map {2027}.pdf", "https://a.test/System%20Map%20%7B2027%7D.pdf"],
  ["https://a.test/100%.zip", "https://a.test/100%25.zip"],
  ["https://a.test/a%20b.zip?signature=c%2Fd+e=", "https://a.test/a%20b.zip?signature=c%2Fd+e="],
  ["https://[2001:db8::1]:8443/feed.zip", "https://[2001:db8::1]:8443/feed.zip"],
])("passes %s as %s", async (url, expectedUrl) => {
  await createDeviceDownloader().downloadFile({ url, path: "downloads/feed.zip" });

  expect(File.createDownloadTask.mock.lastCall[0]).toBe(expectedUrl);
});
