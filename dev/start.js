/** `npm run dev`: runs the stand-in server and `expo start dev` until either stops. Arguments go to Expo. */
import { once } from "node:events";
import { spawnExpo } from "./expoCli.js";
import { startStandInServer } from "./server/index.js";
import { selectServerHost } from "./serverHost.js";

// The port is constant because an installed sample feed holds links to the server.
const DEFAULT_SERVER_PORT = 8790;

const { FEED_PATH, MAP_PATH, SERVER_PORT } = process.env;
const expoArguments = process.argv.slice(2);

const server = await startStandInServer({
  port: Number(SERVER_PORT || DEFAULT_SERVER_PORT),
  host: selectServerHost(expoArguments),
  feedPath: FEED_PATH,
  mapPath: MAP_PATH,
}).catch((error) => {
  console.error(
    `The stand-in server did not start: ${error.message}. Check SERVER_PORT, FEED_PATH and MAP_PATH.`,
  );
  process.exit(1);
});
console.log(`Stand-in server: http://localhost:${server.port} (feed: ${FEED_PATH || "sample data"})`);

const expoProcess = spawnExpo(["start", "dev", ...expoArguments], {
  env: { EXPO_PUBLIC_SERVER_PORT: String(server.port), EXPO_PUBLIC_IS_SAMPLE_FEED: String(!FEED_PATH) },
  stdio: "inherit",
});
for (const eventName of ["SIGINT", "SIGTERM", "SIGHUP", "exit"]) {
  process.on(eventName, () => expoProcess.kill());
}

const [exitCode] = await once(expoProcess, "exit");
await server.close();
process.exitCode = exitCode ?? 1;
