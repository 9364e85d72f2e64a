/** Provides the rider's language and units to every screen. */
import { LocaleContext, useResolvedLocale } from "../../hooks/useLocale.js";

export function LocaleProvider({ children }) {
  return <LocaleContext value={useResolvedLocale()}>{children}</LocaleContext>;
}
