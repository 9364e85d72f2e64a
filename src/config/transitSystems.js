/** The catalog of transit systems, in the order of the system picker. */

const HONOLULU_DATABASE_BYTES = 5_100_000;
/** Measured for Hele-On. It is the estimate for the other neighbor-island systems too. */
const NEIGHBOR_ISLAND_DATABASE_BYTES = 320_000;

function createNeighborIslandSystem({ id, name, region, feedOrigin, websiteUrl }) {
  return {
    id,
    name,
    region,
    modes: ["bus"],
    feedUrl: `${feedOrigin}/gtfs`,
    websiteUrl,
    advisorySources: [{ format: "gtfs-realtime", url: `${feedOrigin}/gtfs-rt/alerts` }],
    mapAssets: [],
    approximateDatabaseBytes: NEIGHBOR_ISLAND_DATABASE_BYTES,
    credit: "",
  };
}

export const TRANSIT_SYSTEMS = [
  {
    id: "honolulu",
    name: "TheBus and Skyline",
    region: "Honolulu",
    modes: ["bus", "rail"],
    feedUrl: "https://www.thebus.org/transitdata/production/google_transit.zip",
    websiteUrl: "https://www.thebus.org",
    advisorySources: [
      { format: "thebus-disruptions", url: "https://www.thebus.org/Updates/ServiceDisruption.asp" },
      { format: "thebus-rider-alerts", url: "https://www.thebus.org/RiderAlerts_Listing.asp" },
    ],
    mapAssets: [
      {
        id: "system-map",
        title: "TheBus System Map",
        url: "https://www.thebus.org/SystemMap/SystemMap20260701.pdf",
        indexUrl: "https://www.thebus.org/Route/Routes.asp",
      },
    ],
    approximateDatabaseBytes: HONOLULU_DATABASE_BYTES,
    credit: "Route and arrival data provided by permission of Oahu Transit Services, Inc",
  },
  createNeighborIslandSystem({
    id: "maui",
    name: "Maui Bus",
    region: "Maui",
    feedOrigin: "https://mauibus.org",
    websiteUrl: "https://mauibus.org",
  }),
  createNeighborIslandSystem({
    id: "hele-on",
    name: "Hele-On",
    region: "Hawaiʻi Island",
    feedOrigin: "https://myheleonbus.org",
    websiteUrl: "https://www.heleonbus.hawaiicounty.gov",
  }),
  createNeighborIslandSystem({
    id: "kauai",
    name: "The Kauaʻi Bus",
    region: "Kauaʻi",
    feedOrigin: "https://thekauaibus.com",
    websiteUrl: "https://www.thekauaibus.com",
  }),
];
