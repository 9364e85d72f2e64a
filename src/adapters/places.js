/** The address and the optional key of the places service, Yelp. */

export function createDevicePlaces() {
  return {
    searchUrl: "https://api.yelp.com/v3/businesses/search",
    apiKey: process.env.EXPO_PUBLIC_YELP_API_KEY ?? "",
  };
}
