/** The catalog's names as riders read them. `t` is the translator of their language. */
import { CATALOG_NAMES } from "./locales/en/catalog.js";

/** Translates the English `name` of a system, region, system map or landmark. Any other value is returned unchanged. */
export function formatCatalogName(t, name) {
  return Object.hasOwn(CATALOG_NAMES, name) ? t(`catalog.${name}`) : name;
}
