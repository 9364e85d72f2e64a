/** Where a navigation of the web view goes. */
import { getNavigationAction, listSiteHosts } from "../../src/utils/webNavigation.js";

const SITE_HOSTS = listSiteHosts(["https://www.transit.example/fares", ""]);

test.each([
  ["https://www.transit.example/routes", "load"],
  ["HTTPS://TRANSIT.EXAMPLE", "load"],
  ["http://www.transit.example/routes", "upgrade"],
  ["https://www.transit.example.other.example/", "external"],
  ["https://www.transit.example@other.example/", "external"],
  ["https://other.example/www.transit.example", "external"],
  ["https://nottransit.example/", "external"],
  ["https://live.transit.example/", "external"],
  ["https://www.transit.example:8443/", "external"],
  ["https://www.transit.example/Route1.PDF?edition=2", "external"],
  ["https://www.transit.example/search?name=Route1.pdf", "load"],
  ["tel:8085550100", "external"],
  ["mailto:help@transit.example", "external"],
  ["javascript:run()", "refuse"],
  ["file:///document.html", "refuse"],
  ["data:text/html,text", "refuse"],
  ["intent://www.transit.example/", "refuse"],
  ["alanui://systems", "refuse"],
  ["https://[", "refuse"],
])("the action for %s is %s", (url, expectedAction) => {
  expect(getNavigationAction({ url }, SITE_HOSTS)).toBe(expectedAction);
});

test.each([
  ["https://video.example/embed", "load"],
  ["about:blank", "load"],
  ["tel:8085550100", "refuse"],
])("the action for %s in an embedded frame is %s", (url, expectedAction) => {
  expect(getNavigationAction({ url, isTopFrame: false }, SITE_HOSTS)).toBe(expectedAction);
});
