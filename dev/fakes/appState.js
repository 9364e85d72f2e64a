/** An app state adapter that is in the foreground until `setForeground(false)`. */
import { createObservableValue } from "./observableValue.js";

export function createFakeAppState() {
  const { getValue, setValue, subscribe } = createObservableValue(true);
  return { isForeground: getValue, setForeground: setValue, subscribe };
}
