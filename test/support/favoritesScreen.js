/** What a rider does with stars and in the Favorites tab. */
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { fireLayoutEvents, fireSwipe } from "./gestures.js";
import { renderApp } from "./renderApp.js";
import { pressButton, pressControl } from "./screenActions.js";

/** Stars the open detail screen and leaves it. */
export async function starScreen() {
  await pressButton("Add to Favorites");
  await screen.findByLabelText("Remove from Favorites");
  act(() => router.back());
}

/** Takes the options of `renderApp`, stars the screen of each of `paths` and opens the Favorites tab. */
export async function renderFavorites({ paths, ...options }) {
  const app = await renderApp(options);
  await screen.findByRole("searchbox");
  for (const path of paths) {
    act(() => router.push(path));
    await starScreen();
  }
  await pressControl("tab", "Favorites");
  return app;
}

export async function swipeFavorite(label, translationX = -200) {
  const row = await screen.findByLabelText(label);
  await fireLayoutEvents();
  await fireSwipe(row, translationX);
}
