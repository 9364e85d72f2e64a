/** A place's name, category and distance. It links to the place's Yelp page, where there is one. */
import { useLocale } from "../../hooks/useLocale.js";
import { useOpenUrl } from "../../hooks/useOpenUrl.js";
import { formatDistance, joinDetails } from "../../i18n/valueFormats.js";
import { Icon } from "../Icon.js";
import { ListRow } from "../ListRow.js";

export function PlaceRow({ place: { name, category, distanceM, url } }) {
  const { t, isMetric } = useLocale();
  const openUrl = useOpenUrl();
  const subtitle = joinDetails([category, distanceM !== null && formatDistance(t, distanceM, isMetric)]);
  if (url === "") return <ListRow title={name} subtitle={subtitle} />;
  return (
    <ListRow
      role="link"
      title={name}
      subtitle={subtitle}
      trailing={<Icon name="open-outline" size={18} />}
      onPress={() => openUrl(url)}
    />
  );
}
