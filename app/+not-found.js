/** The screen for a link that matches no route. */
import { NotFoundScreen } from "../src/components/NotFoundScreen.js";
import { useLocale } from "../src/hooks/useLocale.js";

export default function UnknownLinkScreen() {
  const { t } = useLocale();
  return (
    <NotFoundScreen
      title={t("shell.notFoundTitle")}
      message={t("shell.notFound")}
      actionLabel={t("shell.openStops")}
      actionPath="/stops"
    />
  );
}
