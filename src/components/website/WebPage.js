/** A screen that shows a page of the agency's site, or the reason that it cannot. */
import { useState } from "react";
import { useIsConnected } from "../../hooks/useIsConnected.js";
import { useLocale } from "../../hooks/useLocale.js";
import { useOpenUrl } from "../../hooks/useOpenUrl.js";
import { useActiveSystem } from "../../hooks/useSystems.js";
import { ACCENTS } from "../../theme/colors.js";
import { getWebHost, listSiteHosts } from "../../utils/webNavigation.js";
import { Button } from "../Button.js";
import { EmptyState } from "../EmptyState.js";
import { OfflineNote } from "../Note.js";
import { Screen, ScreenControls, ScreenScroll } from "../Screen.js";
import { WebBrowser } from "./WebBrowser.js";

const REASON_ICONS = {
  missing: "globe",
  offline: "cloud-offline",
  failed: "alert-circle",
  redirected: "open",
};

function UnavailablePage({ reason, children }) {
  const { t } = useLocale();
  return (
    <ScreenScroll>
      <EmptyState
        icon={REASON_ICONS[reason]}
        color={ACCENTS.amber}
        title={t(`website.${reason}Title`)}
        message={t(`website.${reason}`)}
      >
        {children}
      </EmptyState>
    </ScreenScroll>
  );
}

function PageContent({ url }) {
  const { t } = useLocale();
  const openUrl = useOpenUrl();
  const isConnected = useIsConnected();
  const { websiteUrl } = useActiveSystem();
  // "loading", "loaded", "failed" or "redirected"
  const [status, setStatus] = useState("loading");
  const [pageUrl, setPageUrl] = useState(url);

  function handlePageLoad(loadedUrl) {
    setPageUrl(loadedUrl);
    setStatus((current) => (current === "loading" ? "loaded" : current));
  }

  if (!isConnected && status !== "loaded") return <UnavailablePage reason="offline" />;
  if (status === "failed" || status === "redirected") {
    return (
      <UnavailablePage reason={status}>
        {status === "failed" && (
          <Button
            variant="primary"
            icon="refresh"
            label={t("common.retry")}
            onPress={() => setStatus("loading")}
          />
        )}
        {/* The original URL also works for a site that has no HTTPS. */}
        <Button icon="open-outline" label={t("website.openInBrowser")} onPress={() => openUrl(url)} />
      </UnavailablePage>
    );
  }
  return (
    <>
      {!isConnected && (
        <ScreenControls>
          <OfflineNote message={t("website.offline")} />
        </ScreenControls>
      )}
      <WebBrowser
        initialUrl={pageUrl}
        siteHosts={listSiteHosts([url, websiteUrl])}
        onPageLoad={handlePageLoad}
        onRedirect={() => setStatus("redirected")}
        // A page that fails offline loads again on reconnection.
        onError={() => setStatus(isConnected ? "failed" : "loading")}
        onOpenExternally={() => openUrl(pageUrl)}
      />
    </>
  );
}

export function WebPage({ title, url }) {
  const host = getWebHost(url);
  return (
    <Screen title={title} subtitle={host}>
      {host ? <PageContent key={url} url={url} /> : <UnavailablePage reason="missing" />}
    </Screen>
  );
}
