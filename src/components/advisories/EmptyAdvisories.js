/** What the advisory list shows without rows. "No advisories" requires a complete reply from every source. */
import { useIsConnected } from "../../hooks/useIsConnected.js";
import { useLocale } from "../../hooks/useLocale.js";
import { ACCENTS } from "../../theme/colors.js";
import { EmptyState } from "../EmptyState.js";
import { Skeleton } from "../Skeleton.js";
import { WebsiteButton } from "../website/WebsiteButton.js";

export function EmptyAdvisories({ sources, isRefreshing }) {
  const { t } = useLocale();
  const isConnected = useIsConnected();
  const getTexts = (key) => ({ title: t(`advisories.${key}Title`), message: t(`advisories.${key}`) });

  if (sources.length === 0) {
    return (
      <EmptyState icon="megaphone" {...getTexts("unavailable")}>
        <WebsiteButton />
      </EmptyState>
    );
  }
  if (!isConnected) return <EmptyState icon="cloud-offline" color={ACCENTS.amber} {...getTexts("offline")} />;
  // The source's own note gives the reason and the next step.
  if (sources.some(({ error, snapshot }) => error || snapshot?.omittedCount > 0)) return null;
  if (isRefreshing || sources.some(({ snapshot }) => !snapshot)) return <Skeleton />;
  return <EmptyState icon="checkmark" color={ACCENTS.green} {...getTexts("empty")} />;
}
