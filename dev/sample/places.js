/** Invented places. Every stop has the same ones. */

export const SAMPLE_PLACES = [
  { name: "Kope Shop", category: "Cafe", distanceM: 60 },
  { name: "Corner Plate Lunch", category: "Hawaiian", distanceM: 130 },
  { name: "Ahi Counter", category: "Poke", distanceM: 240 },
  { name: "Canoe Museum", category: "Museums", distanceM: 380 },
  { name: "Plumeria Garden", category: "Parks", distanceM: 620 },
];
