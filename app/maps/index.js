/** The Downloaded maps manager. */
import { DownloadedMaps } from "../../src/components/maps/DownloadedMaps.js";

export default function DownloadedMapsScreen() {
  return <DownloadedMaps />;
}
