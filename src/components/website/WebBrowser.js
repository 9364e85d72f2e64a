/** A web view with a progress bar above it and a toolbar below it. */
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAdapters } from "../../hooks/useAppContext.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useWebNavigation } from "../../hooks/useWebNavigation.js";
import { COLORS } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { upgradeUrl } from "../../utils/webNavigation.js";
import { IconButton } from "../IconButton.js";

/** The props other than the named ones are the options of `useWebNavigation`. */
export function WebBrowser({ initialUrl, onError, onOpenExternally, ...navigationOptions }) {
  const { t } = useLocale();
  const { WebView } = useAdapters().views;
  const webViewRef = useRef(null);
  const [source] = useState(() => ({ uri: upgradeUrl(initialUrl) }));
  const { webViewProps, canGoBack, progress } = useWebNavigation(webViewRef, navigationOptions);
  const percent = Math.round(progress * 100);
  return (
    <>
      <View style={styles.track}>
        {percent < 100 && (
          <View
            accessible
            role="progressbar"
            aria-label={t("common.loading")}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.fill, { width: `${percent}%` }]}
          />
        )}
      </View>
      <WebView
        ref={webViewRef}
        source={source}
        onError={onError}
        onContentProcessDidTerminate={onError}
        onRenderProcessGone={onError}
        {...webViewProps}
      />
      <View style={styles.toolbar}>
        <IconButton
          icon="arrow-back"
          label={t("website.previousPage")}
          disabled={!canGoBack}
          onPress={() => webViewRef.current.goBack()}
        />
        <IconButton icon="refresh" label={t("website.reload")} onPress={() => webViewRef.current.reload()} />
        <IconButton icon="open-outline" label={t("website.openInBrowser")} onPress={onOpenExternally} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderBottomWidth: 1, borderColor: COLORS.border },
  fill: { height: "100%", minWidth: SPACING.xl, backgroundColor: COLORS.primary },
  toolbar: {
    flexDirection: "row",
    justifyContent: "space-around",
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderColor: COLORS.border,
  },
});
