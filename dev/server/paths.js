/** The URL paths of the stand-in server. They equal the paths on the agencies' and Yelp's own servers. */

export const PATHS = {
  feed: "/transitdata/production/google_transit.zip",
  map: "/SystemMap/SystemMap20260701.pdf",
  mapIndex: "/Route/Routes.asp",
  disruptions: "/Updates/ServiceDisruption.asp",
  riderAlerts: "/RiderAlerts_Listing.asp",
  realtimeAlerts: "/gtfs-rt/alerts",
  placeSearch: "/v3/businesses/search",
};
