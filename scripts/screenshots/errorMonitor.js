/** Collects what fails a scenario: console errors, uncaught errors and requests that are not to loopback. */

const LOOPBACK_HOSTNAMES = ["127.0.0.1", "localhost", "[::1]"];

function isExternalUrl(url) {
  return /^(http|ws)s?:$/.test(url.protocol) && !LOOPBACK_HOSTNAMES.includes(url.hostname);
}

/** Resolves to `{ errorMessages, allowConsoleError(pattern) }` for the Playwright `context`. */
export async function startErrorMonitor(context) {
  const errorMessages = [];
  const allowedPatterns = [];

  context.on("console", (message) => {
    if (message.type() === "error" && !allowedPatterns.some((pattern) => pattern.test(message.text()))) {
      errorMessages.push(`Console error: ${message.text()} (${message.location().url})`);
    }
  });
  context.on("weberror", (webError) => {
    errorMessages.push(`Page error: ${webError.error().stack || webError.error().message}`);
  });
  await context.route(isExternalUrl, (route) => {
    errorMessages.push(`Blocked a request that is not to loopback: ${route.request().url()}`);
    return route.abort();
  });
  await context.routeWebSocket(isExternalUrl, (socket) => {
    errorMessages.push(`Blocked a WebSocket that is not to loopback: ${socket.url()}`);
    return socket.close();
  });

  return { errorMessages, allowConsoleError: (pattern) => allowedPatterns.push(pattern) };
}
