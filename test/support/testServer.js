/** A loopback HTTP server that lasts for one test. */
import { once } from "node:events";
import { createServer } from "node:http";
import { registerCleanup } from "./cleanups.js";

const NOT_FOUND_ROUTE = { status: 404 };

function sendResponse(route, request, response) {
  if (typeof route === "function") {
    route(request, response);
    return;
  }
  const { status = 200, headers = {}, body = "" } = route;
  response.writeHead(status, { "Content-Length": Buffer.byteLength(body), ...headers });
  response.end(body);
}

/**
 * Starts a server on a free port. A route is `{ status, headers, body }` or a `(request, response)` handler.
 * `routes` maps paths to routes, or is one handler for every path.
 */
export async function startTestServer(routes = {}) {
  const defaultRoute = typeof routes === "function" ? routes : NOT_FOUND_ROUTE;
  const routesByPath = new Map(Object.entries(routes));
  const requests = [];

  const server = createServer((request, response) => {
    const { method, url, headers } = request;
    const [path] = url.split("?");
    requests.push({ method, path, url, headers });
    response.setHeader("Connection", "close");
    sendResponse(routesByPath.get(path) ?? defaultRoute, request, response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const origin = `http://127.0.0.1:${server.address().port}`;

  function closeServer() {
    return new Promise((resolve) => {
      server.close(() => resolve());
      server.closeAllConnections();
    });
  }
  registerCleanup(closeServer);

  return {
    origin,
    requests,
    getUrl: (path) => `${origin}${path}`,
    setRoute(path, route) {
      routesByPath.set(path, route);
    },
    close: closeServer,
  };
}

/** Returns a route that sends the first half of `body` and then stalls until `resumeResponse` is called. */
export function createStalledRoute(body) {
  const sentByteCount = Math.floor(body.length / 2);
  const stalledResponses = [];

  function handleRequest(request, response) {
    response.writeHead(200, { "Content-Length": body.length });
    if (request.method === "HEAD") {
      response.end();
      return;
    }
    response.write(body.subarray(0, sentByteCount));
    stalledResponses.push(response);
  }

  return {
    route: handleRequest,
    resumeResponse() {
      stalledResponses.splice(0).forEach((response) => response.end(body.subarray(sentByteCount)));
    },
  };
}
