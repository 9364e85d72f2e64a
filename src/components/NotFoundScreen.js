/** The screen for a link to something that does not exist, with a way on. */
import { router } from "expo-router";
import { Button } from "./Button.js";
import { EmptyState } from "./EmptyState.js";
import { Screen, ScreenScroll } from "./Screen.js";

/** The button, `actionLabel`, opens the tab at `actionPath`. */
export function NotFoundScreen({ title, message, actionLabel, actionPath }) {
  return (
    <Screen>
      <ScreenScroll>
        <EmptyState icon="help" title={title} message={message}>
          <Button variant="primary" label={actionLabel} onPress={() => router.dismissTo(actionPath)} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
