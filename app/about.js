/** About: the app's version, data credits and the privacy statement. */
import { DataCredits } from "../src/components/about/DataCredits.js";
import { AppText } from "../src/components/AppText.js";
import { Card, RowCard } from "../src/components/Card.js";
import { IconSquare } from "../src/components/IconSquare.js";
import { ListRow } from "../src/components/ListRow.js";
import { Screen, ScreenScroll } from "../src/components/Screen.js";
import { SectionHeading } from "../src/components/SectionHeading.js";
import { useAdapters } from "../src/hooks/useAppContext.js";
import { useLocale } from "../src/hooks/useLocale.js";
import { COLORS } from "../src/theme/colors.js";

const PRIVACY_TOPICS = ["device", "agencies", "thirdParties"];

export default function AboutScreen() {
  const { t } = useLocale();
  const { version } = useAdapters().application;
  return (
    <Screen title={t("about.title")}>
      <ScreenScroll>
        <RowCard>
          <ListRow
            leading={<IconSquare icon="bus" size={48} />}
            title={t("about.appName")}
            subtitle={t("about.version", { version })}
          />
        </RowCard>
        <AppText variant="caption" color={COLORS.textSecondary}>
          {t("about.description")}
        </AppText>
        <SectionHeading title={t("about.credits")} />
        <DataCredits />
        <SectionHeading title={t("about.privacyTitle")} />
        <Card>
          {PRIVACY_TOPICS.map((topic) => (
            <AppText key={topic}>{t(`about.privacy.${topic}`)}</AppText>
          ))}
        </Card>
        <SectionHeading title={t("about.softwareTitle")} />
        <Card>
          <AppText>{t("about.software")}</AppText>
        </Card>
      </ScreenScroll>
    </Screen>
  );
}
