/** The official website, at its home page or at the page of an advisory or an advisory source. */
import { useStoredState } from "../../hooks/useAppContext.js";
import { useLocale } from "../../hooks/useLocale.js";
import { getSourcePageUrl } from "../../services/advisorySources.js";
import { findAdvisory } from "../../store/advisories.store.js";
import { WebPage } from "./WebPage.js";

/** An unknown `advisoryId` or `sourceFormat` gives the home page. */
export function AgencyWebsite({ system, advisoryId, sourceFormat }) {
  const { t } = useLocale();
  const advisoryUrl = useStoredState(
    "advisories",
    (state) => findAdvisory(state, system.id, advisoryId)?.url,
  );
  return <WebPage title={t("more.website")} url={advisoryUrl || getSourcePageUrl(system, sourceFormat)} />;
}
