/** A child process of limits.test.js: imports the zip on standard input and prints the outcome and its peak RSS. */
import { readFileSync } from "node:fs";
import { importZip } from "./importHelpers.js";

// The process's own maxRSS would include the memory of the parent from which it was forked.
let peakRssBytes = 0;

function sampleRss() {
  peakRssBytes = Math.max(peakRssBytes, process.memoryUsage.rss());
}

const bytes = readFileSync(0);
setInterval(sampleRss, 1).unref();
const { code, details } = await importZip(bytes).catch((error) => error);
sampleRss();
console.log(JSON.stringify({ code, details, peakRssBytes }));
