/** Buttons that open Yelp's own search at a stop. */
import { StyleSheet } from "react-native";
import { useLocale } from "../../hooks/useLocale.js";
import { useOpenUrl } from "../../hooks/useOpenUrl.js";
import { getYelpSearchUrl } from "../../services/places.service.js";
import { COLORS } from "../../theme/colors.js";
import { SPACING } from "../../theme/layout.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { WrapRow } from "../WrapRow.js";

const SEARCHES = [
  { term: "restaurants", icon: "restaurant-outline" },
  { term: "attractions", icon: "camera-outline" },
];

export function YelpSearchCard({ position, message }) {
  const { t } = useLocale();
  const openUrl = useOpenUrl();
  return (
    <Card>
      <AppText color={COLORS.textSecondary}>{message}</AppText>
      <WrapRow gap={SPACING.sm}>
        {SEARCHES.map(({ term, icon }) => (
          <Button
            key={term}
            icon={icon}
            label={t(`nearby.${term}`)}
            style={styles.button}
            onPress={() => openUrl(getYelpSearchUrl(term, position))}
          />
        ))}
      </WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
