/** Renders the app once its stores have been read and its fonts have loaded. */
import { useStartup } from "../../hooks/useStartup.js";

export function StartupGate({ children }) {
  return useStartup() ? children : null;
}
