/** Builds the root component from the adapters that an entry point hands in. */
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { RendererHost } from "./components/maps/RendererHost.js";
import { LocaleProvider } from "./components/shell/LocaleProvider.js";
import { AppContext } from "./hooks/useAppContext.js";
import { routeContext } from "./routeContext.js";
import { createAppContext } from "./services/appContext.js";

// Local data must answer in airplane mode, and services report a missing connection themselves.
const REQUEST_DEFAULTS = { networkMode: "always", retry: false };

export function createApp(adapters) {
  const context = createAppContext(adapters);
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { ...REQUEST_DEFAULTS, structuralSharing: false },
      mutations: REQUEST_DEFAULTS,
    },
  });
  SplashScreen.preventAutoHideAsync();

  return function App() {
    return (
      <GestureHandlerRootView>
        <AppContext value={context}>
          <QueryClientProvider client={queryClient}>
            <LocaleProvider>
              <RendererHost>
                <ExpoRoot context={routeContext} />
              </RendererHost>
            </LocaleProvider>
          </QueryClientProvider>
        </AppContext>
      </GestureHandlerRootView>
    );
  };
}
