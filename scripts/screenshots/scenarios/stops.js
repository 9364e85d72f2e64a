/** The Stops tab: the list, search, recent stops and the mode switch. */

export async function runScenario({ page, feed, findText, openTab, saveScreenshot }) {
  const searchField = page.getByRole("searchbox", { name: "Stop name or number" });

  await findText("All stops").waitFor();
  await saveScreenshot("list");

  await searchField.fill(feed.searchText);
  await findText(/K[uū]hi[oō] Ave/).waitFor();
  await saveScreenshot("search");

  await searchField.fill("zzzz");
  await findText("No stops found").waitFor();
  await saveScreenshot("no-match");

  await searchField.fill(feed.stopIds.sinclairCircle);
  await findText("Sinclair Circle").click();
  await page.waitForURL("**/stop/*");
  await openTab("stops");
  await searchField.clear();
  await findText("Recent").waitFor();
  await saveScreenshot("recent");

  await page.getByRole("radio", { name: "Rail" }).click();
  await findText("Skyline").waitFor();
  await saveScreenshot("rail");
}
