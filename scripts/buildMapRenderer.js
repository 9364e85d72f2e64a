/** Bundles src/mapRenderer/ and pdf.js into one HTML asset. `npm ci` runs it, and Git ignores its output. */
import { createHash } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { build } from "esbuild";

const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, "assets", "generated", "mapRenderer.html");

const { outputFiles } = await build({
  entryPoints: [path.join(PROJECT_DIRECTORY, "src", "mapRenderer", "index.js")],
  bundle: true,
  minify: true,
  write: false,
  format: "esm",
  target: ["safari16.4", "chrome100"],
  loader: { ".pfb": "binary", ".wasm": "binary" },
});
const script = outputFiles[0].text;

// The page may run this one script and its image decoders. It has no eval and no network access.
const contentSecurityPolicy = [
  "default-src 'none'",
  `script-src 'sha256-${createHash("sha256").update(script).digest("base64")}' 'wasm-unsafe-eval'`,
  "img-src data:",
  "font-src data:",
  "style-src 'unsafe-inline'",
  "base-uri 'none'",
  "form-action 'none'",
].join("; ");

await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
await writeFile(
  OUTPUT_PATH,
  `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<script type="module">${script}</script>
`,
);
