/** Tests the timeout, size limit and errors of HTTP requests. */
import { createAppContext } from "../../src/services/appContext.js";
import { sendRequest } from "../../src/services/http.service.js";
import { createTestAdapters } from "../support/testAdapters.js";
import { startTestServer } from "../support/testServer.js";

async function requestRoute(route, adapters = createTestAdapters(), signal) {
  const server = await startTestServer({ "/": route });
  return sendRequest(createAppContext(adapters), {
    url: server.getUrl("/"),
    timeoutMs: 8000,
    maxBytes: 4,
    signal,
  });
}

test("returns the response's bytes", async () => {
  const { bytes } = await requestRoute({ body: "abcd" });

  expect([...bytes]).toEqual([97, 98, 99, 100]);
});

test("a refusal carries its status", async () => {
  await expect(requestRoute({ status: 429 })).rejects.toMatchObject({
    code: "REQUEST_FAILED",
    details: { status: 429 },
  });
});

test("refuses a response as soon as it exceeds maxBytes", async () => {
  await expect(requestRoute((_request, response) => response.write("abcde"))).rejects.toMatchObject({
    code: "LIMIT_EXCEEDED",
  });
});

test("a server that does not respond within timeoutMs is a timeout", async () => {
  const adapters = createTestAdapters();

  await expect(requestRoute(() => adapters.clock.advanceBy(8000), adapters)).rejects.toMatchObject({
    code: "TIMEOUT",
  });
});

test("an abort during the request is a cancellation", async () => {
  const controller = new AbortController();

  const request = requestRoute(() => controller.abort(), createTestAdapters(), controller.signal);

  await expect(request).rejects.toMatchObject({ code: "CANCELLED" });
});

test("an offline device fails at once", async () => {
  const adapters = createTestAdapters();
  adapters.connectivity.setOnline(false);

  await expect(requestRoute({}, adapters)).rejects.toMatchObject({ code: "OFFLINE" });
});
