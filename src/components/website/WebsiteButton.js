/** A button that opens the official website, if the active system has one. */
import { router } from "expo-router";
import { useLocale } from "../../hooks/useLocale.js";
import { useActiveSystem } from "../../hooks/useSystems.js";
import { Button } from "../Button.js";

export function WebsiteButton() {
  const { t } = useLocale();
  if (!useActiveSystem().websiteUrl) return null;
  return <Button icon="globe-outline" label={t("more.website")} onPress={() => router.push("/website")} />;
}
