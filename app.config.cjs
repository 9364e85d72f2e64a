/** Adds the optional Google Maps key of .env to the configuration in app.json. */

module.exports = ({ config }) => {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY?.trim();
  return {
    ...config,
    plugins: [...config.plugins, ["react-native-maps", { androidGoogleMapsApiKey }]],
    extra: { ...config.extra, hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey) },
  };
};
