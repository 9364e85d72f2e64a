/** The More tab, Sync Database, Switch System, Settings and About. */

export async function runScenario(driver) {
  const { page, findText, saveScreenshot } = driver;
  const pressButton = (name) => page.getByRole("button", { name, exact: true }).click();

  await driver.openTab("more");
  await pressButton("Sync");
  await findText("Up to date").waitFor();
  await saveScreenshot("up-to-date");

  for (const name of ["Settings", "About"]) {
    await pressButton(name);
    await saveScreenshot(name.toLowerCase());
    await driver.goBack();
  }

  await pressButton("Switch System");
  await saveScreenshot("systems");
  await pressButton("Add from a link");
  await pressButton("Add");
  await saveScreenshot("add-link");
  await pressButton("Cancel");
  await pressButton(/^Remove /);
  await saveScreenshot("remove");
  await pressButton("Cancel");
  await driver.goBack();

  await page.route(`${driver.serverUrl}/**/*.zip`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, headers: { ...response.headers(), etag: '"changed"' } });
  });
  await pressButton("Check");
  await findText("An update is available").waitFor();
  await saveScreenshot("update");

  await driver.goOffline();
  await driver.setTime((await driver.getNow()).plus({ years: 1 }).toISO());
  await findText("This schedule ended").waitFor();
  await saveScreenshot("ended-offline");
  await driver.openRoute(`/stop/${driver.feed.stopIds.downtown}`);
  await saveScreenshot("ended-stop");
}
