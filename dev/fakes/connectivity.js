/** A connectivity adapter that is online until `setOnline(false)`. */
import { createObservableValue } from "./observableValue.js";

export function createFakeConnectivity() {
  const { getValue, setValue, subscribe } = createObservableValue(true);
  return { isOnline: getValue, setOnline: setValue, subscribe };
}
