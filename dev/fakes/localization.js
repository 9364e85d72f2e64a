/** A localization adapter that reports US English until `setLocales` is called. */

export function createFakeLocalization() {
  let locales = [{ languageCode: "en", measurementSystem: "us" }];

  return {
    getLocales: () => locales,
    setLocales(nextLocales) {
      locales = nextLocales;
    },
  };
}
