/** The progress or the failure of an install, as a section of a card. */
import { StyleSheet, View } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { SPACING } from "../../theme/layout.js";
import { ErrorNote } from "../Note.js";
import { TaskProgress } from "./TaskProgress.js";

export function hasInstallStatus(install) {
  return install.isBusy || Boolean(install.error);
}

export function InstallStatus({ install }) {
  const { t } = useLocale();
  return (
    <View style={styles.section}>
      {install.error ? (
        <ErrorNote error={install.error} onRetry={() => install.start(install.input)} />
      ) : (
        <TaskProgress task={install} label={t("systems.installing")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, padding: SPACING.md },
});
