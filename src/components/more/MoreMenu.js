/** The rows of the More tab that open other screens. */
import { router } from "expo-router";
import { useLocale } from "../../hooks/useLocale.js";
import { ACCENTS } from "../../theme/colors.js";
import { RowCard } from "../Card.js";
import { IconSquare } from "../IconSquare.js";
import { ListRow } from "../ListRow.js";

const ROW_GROUPS = [
  [
    { name: "advisories", path: "/advisories", icon: "megaphone", color: ACCENTS.amber },
    { name: "website", path: "/website", icon: "globe", color: ACCENTS.sky },
    { name: "fares", path: "/website?page=fares", icon: "card", color: ACCENTS.green },
  ],
  [
    { name: "systems", path: "/systems", icon: "swap-horizontal", color: ACCENTS.violet },
    { name: "maps", path: "/maps", icon: "map", color: ACCENTS.teal },
    { name: "settings", path: "/settings", icon: "settings", color: ACCENTS.slate },
    { name: "about", path: "/about", icon: "information-circle", color: ACCENTS.indigo },
  ],
];

export function MoreMenu() {
  const { t } = useLocale();
  return ROW_GROUPS.map((rows) => (
    <RowCard key={rows[0].name}>
      {rows.map(({ name, path, icon, color }) => (
        <ListRow
          key={name}
          leading={<IconSquare icon={icon} color={color} size={32} />}
          title={t(`more.${name}`)}
          aria-label={t(`more.${name}`)}
          onPress={() => router.navigate(path)}
        />
      ))}
    </RowCard>
  ));
}
