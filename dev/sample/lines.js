/** The lines of the sample feed. Their paths and times are invented. */

/**
 * `stopKeys` lists the stops of direction 0. Weekday trips start every `headwayMin` from
 * `serviceHours[0]` through `serviceHours[1]`; an hour of 24 or more is after midnight. The direction 0
 * trips of a line with `previousLineId` continue that line's trips, with riders on board.
 */
export const SAMPLE_LINES = [
  {
    id: "1",
    longName: "Kalihi-Kaimukī",
    stopKeys: "kalihi dillingham chinatown hotelBishop punchbowl ward punahou moiliili kaimuki kahala",
    headwayMin: 15,
    serviceHours: [4.5, 24.5],
  },
  {
    id: "2",
    longName: "School Street-Waikīkī",
    stopKeys: `kalihi bishopMuseum liliha chinatown hotelBishop punchbowl ward conventionCenter fortDeRussy
      kuhioSeaside kuhioPaoakalani zoo diamondHead`,
    headwayMin: 15,
    serviceHours: [4.5, 25.5],
  },
  {
    id: "8",
    longName: "Ala Moana-Waikīkī",
    stopKeys: "alaMoana hobron fortDeRussy kuhioSeaside kuhioPaoakalani zoo",
    headwayMin: 20,
    serviceHours: [7, 22],
  },
  {
    id: "13",
    longName: "Liliha-Waikīkī-University",
    stopKeys: `liliha chinatown hotelBishop punchbowl kakaako conventionCenter fortDeRussy kuhioSeaside
      kuhioPaoakalani zoo kapahulu moiliili sinclairCircle`,
    headwayMin: 20,
    serviceHours: [5, 24.5],
  },
  {
    id: "23",
    longName: "Waikīkī-Sea Life Park",
    stopKeys: "zoo diamondHead kahala ainaHaina hawaiiKai sandyBeach seaLifePark",
    headwayMin: 20,
    serviceHours: [7, 22],
    previousLineId: "8",
  },
  {
    id: "40",
    longName: "Mākaha-Honolulu",
    stopKeys: `makaha waianae nanakuli koOlina kapolei kunia waipahu pearlCity pearlridge arizonaMemorial
      kalihi dillingham beretaniaBishop punchbowl kakaako alaMoana`,
    headwayMin: 30,
    serviceHours: [4, 27],
  },
  {
    id: "52",
    longName: "Haleʻiwa-Mililani-Honolulu",
    stopKeys: "haleiwa dolePlantation wahiawa mililani waipio pearlCity beretaniaBishop punchbowl alaMoana",
    headwayMin: 40,
    serviceHours: [5, 22],
  },
  {
    id: "60",
    longName: "Honolulu-Kāneʻohe",
    stopKeys: "alaMoana kakaako beretaniaBishop nuuanu castleJunction kaneohe",
    headwayMin: 40,
    serviceHours: [5.5, 19],
    isWeekdayOnly: true,
  },
  {
    id: "67",
    longName: "Honolulu-Kailua-Waimānalo",
    stopKeys: "alaMoana kakaako beretaniaBishop nuuanu castleJunction kailua waimanalo",
    headwayMin: 40,
    serviceHours: [5, 22],
  },
  {
    id: "A",
    shortName: "A LINE",
    longName: "Kalihi-UH Mānoa Express",
    color: "B45309",
    stopKeys: "kalihi dillingham hotelBishop punchbowl kakaako alaMoana moiliili sinclairCircle",
    headwayMin: 12,
    serviceHours: [4.5, 22.5],
  },
  {
    id: "SKY",
    shortName: "",
    longName: "SKYLINE",
    mode: "rail",
    color: "142E57",
    stopKeys: `kualakaiStation keoneaeStation hoaeaeStation pouhalaStation waiawaStation kalauaoStation
      halawaStation lelepauaStation kahauikiStation`,
    headwayMin: 10,
    serviceHours: [4, 22.5],
  },
].map((line) => ({
  shortName: line.id,
  mode: "bus",
  color: "",
  ...line,
  stopKeys: line.stopKeys.split(/\s+/),
}));
