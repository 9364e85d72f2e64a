/** Decides where a navigation of the in-app web view goes. */
import { isWebUrl, parseUrl, removeWwwPrefix } from "./urls.js";

const SYSTEM_SCHEME = /^(tel|mailto):/i;
// Android's web view cannot display a PDF: it saves the file to Downloads and shows nothing.
const PDF_PATH = /\.pdf$/i;
const EMPTY_DOCUMENT = /^about:(blank|srcdoc)$/;

/** Returns the host and port of an HTTP or HTTPS `url`, or null for any other text. */
export function getWebHost(url) {
  return isWebUrl(url) ? (parseUrl(url)?.host ?? null) : null;
}

/** Returns the hosts of `urls`, each with and without "www.", since sites redirect from one to the other. */
export function listSiteHosts(urls) {
  const hosts = urls.map(getWebHost).filter(Boolean);
  return hosts.map(removeWwwPrefix).flatMap((host) => [host, `www.${host}`]);
}

/** Returns a web `url` with HTTPS, because phones block HTTP in a web view. An explicit port serves one protocol only. */
export function upgradeUrl(url) {
  return new URL(url).port === "" ? url.replace(/^http:/i, "https:") : url;
}

/**
 * Returns "load" for the web view, "upgrade" for the web view after `upgradeUrl`, "external" for another app, or
 * "refuse". An embedded frame may be on any web host, and never opens another app. Only iOS reports `isTopFrame`.
 */
export function getNavigationAction({ url, isTopFrame = true }, siteHosts) {
  const host = getWebHost(url);
  if (!isTopFrame) return host || EMPTY_DOCUMENT.test(url) ? "load" : "refuse";
  if (!host) return SYSTEM_SCHEME.test(url) ? "external" : "refuse";
  if (!siteHosts.includes(host) || PDF_PATH.test(new URL(url).pathname)) return "external";
  return upgradeUrl(url) === url ? "load" : "upgrade";
}
