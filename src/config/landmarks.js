/**
 * Landmarks and districts that riders search for by name. Each lies at the stop that serves its entrance or center.
 * The choice of stops is model-labelled and checked against TheBus's feed of November 2026.
 */
import { HONOLULU_LANDMARK_ALIASES } from "./landmarkAliases.js";

/** Rows are `[id, name, stopCode, lat, lon]`: the ten best known, then the rest by name. Rider data holds the ids. */
const HONOLULU_LANDMARK_ROWS = [
  ["waikiki", "Waikīkī", "151", 21.27986, -157.82675],
  ["airport", "Honolulu Airport", "4848", 21.33432, -157.92081],
  ["downtown", "Downtown", "128", 21.30943, -157.86053],
  ["ala-moana-center", "Ala Moana Center", "426", 21.29217, -157.843],
  ["pearl-harbor", "Pearl Harbor", "4322", 21.36653, -157.93796],
  ["diamond-head", "Diamond Head", "229", 21.26799, -157.80034],
  ["zoo", "Honolulu Zoo", "156", 21.27164, -157.82243],
  ["waikiki-beach", "Waikīkī Beach", "4349", 21.27475, -157.82451],
  ["chinatown", "Chinatown", "126", 21.31231, -157.86287],
  ["iolani-palace", "ʻIolani Palace", "4858", 21.30554, -157.85896],
  ["ala-moana-beach", "Ala Moana Beach Park", "1102", 21.28945, -157.8437],
  ["aloha-stadium", "Aloha Stadium", "4728", 21.37074, -157.93388],
  ["aloha-tower", "Aloha Tower", "1281", 21.30564, -157.86413],
  ["bishop-museum", "Bishop Museum", "74", 21.33411, -157.86787],
  ["blaisdell-center", "Blaisdell Center", "433", 21.2988, -157.85252],
  ["byodo-in", "Byodo-In Temple", "1598", 21.43577, -157.82579],
  ["dole-plantation", "Dole Plantation", "2188", 21.52713, -158.03915],
  ["ewa-beach", "ʻEwa Beach", "1091", 21.31586, -158.01234],
  ["haleiwa", "Haleʻiwa", "2242", 21.58988, -158.1029],
  ["convention-center", "Hawaiʻi Convention Center", "145", 21.2907, -157.83586],
  ["hawaii-kai", "Hawaiʻi Kai", "192", 21.27705, -157.70605],
  ["state-capitol", "Hawaiʻi State Capitol", "45", 21.30724, -157.85614],
  ["hilton-hawaiian-village", "Hilton Hawaiian Village", "886", 21.28318, -157.83535],
  ["museum-of-art", "Honolulu Museum of Art", "43", 21.30383, -157.84932],
  ["ka-makana-alii", "Ka Makana Aliʻi", "4822", 21.33318, -158.04991],
  ["kahala-mall", "Kāhala Mall", "3085", 21.27831, -157.78519],
  ["kailua", "Kailua", "1271", 21.39423, -157.74392],
  ["kailua-beach", "Kailua Beach", "3625", 21.39549, -157.72519],
  ["kaimuki", "Kaimukī", "3078", 21.28237, -157.7984],
  ["kakaako", "Kakaʻako", "893", 21.29757, -157.86173],
  ["kaneohe", "Kāneʻohe", "4600", 21.41893, -157.80364],
  ["kcc", "Kapiʻolani Community College", "240", 21.26871, -157.80161],
  ["kapolei", "Kapolei", "4417", 21.33251, -158.08174],
  ["kualoa-ranch", "Kualoa Ranch", "2416", 21.5193, -157.83576],
  ["lanikai-beach", "Lanikai Beach", "3623", 21.39314, -157.717],
  ["leonards-bakery", "Leonard's Bakery", "4130", 21.2845, -157.81363],
  ["makaha-beach", "Mākaha Beach", "578", 21.47652, -158.2196],
  ["manoa-falls", "Mānoa Falls", "3266", 21.3266, -157.80221],
  ["mililani", "Mililani", "4419", 21.45406, -158.00765],
  ["pearlridge", "Pearlridge Center", "482", 21.38306, -157.94511],
  ["polynesian-cultural-center", "Polynesian Cultural Center", "2363", 21.6392, -157.91916],
  ["queen-emma", "Queen Emma Summer Palace", "347", 21.33543, -157.84006],
  ["sea-life-park", "Sea Life Park", "186", 21.31303, -157.66312],
  ["sharks-cove", "Shark's Cove", "2552", 21.65034, -158.06194],
  ["sunset-beach", "Sunset Beach", "2541", 21.67496, -158.03925],
  ["turtle-bay", "Turtle Bay", "2341", 21.70332, -157.99664],
  ["uh-manoa", "UH Mānoa", "983", 21.29789, -157.82075],
  ["wahiawa", "Wahiawā", "1682", 21.49724, -158.02659],
  ["waianae", "Waiʻanae", "620", 21.44538, -158.18808],
  ["waikele", "Waikele Premium Outlets", "1386", 21.40034, -158.00675],
  ["aquarium", "Waikīkī Aquarium", "159", 21.2663, -157.82137],
  ["waimanalo-beach", "Waimānalo Beach", "1160", 21.33212, -157.6969],
  ["waimea-bay", "Waimea Bay", "2310", 21.64014, -158.06001],
  ["waipahu", "Waipahu", "4421", 21.38503, -158.00373],
  ["ward-village", "Ward Village", "4344", 21.29427, -157.85415],
];

const LANDMARKS_BY_SYSTEM_ID = new Map([
  [
    "honolulu",
    HONOLULU_LANDMARK_ROWS.map(([id, name, stopCode, lat, lon]) => ({
      id,
      name,
      stopCode,
      lat,
      lon,
      aliases: HONOLULU_LANDMARK_ALIASES[id],
    })),
  ],
]);

export function listLandmarks(systemId) {
  return LANDMARKS_BY_SYSTEM_ID.get(systemId) ?? [];
}
