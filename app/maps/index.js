/** The Downloaded maps manager. */
import { DownloadedMaps } from "../../src/components/maps/DownloadedMaps.js";
import { StoreGate } from "../../src/components/shell/StoreRecovery.js";
import { useLocale } from "../../src/hooks/useLocale.js";

export default function DownloadedMapsScreen() {
  const { t } = useLocale();
  return (
    <StoreGate storeName="maps" title={t("maps.managerTitle")}>
      <DownloadedMaps />
    </StoreGate>
  );
}
