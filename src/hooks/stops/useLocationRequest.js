/** One location fix on demand. It is held in memory only. */
import { useCallback, useRef, useState } from "react";
import { getCurrentPosition } from "../../services/location.service.js";
import { useAppContext } from "../useAppContext.js";

/**
 * Returns `{ request, startRequest, clearRequest }`. `request` is null or `{ fix, error }`, both null while it is
 * pending; `fix` is `{ position, at }`. The result of a replaced or cleared request is discarded.
 */
export function useLocationRequest() {
  const context = useAppContext();
  const [request, setRequest] = useState(null);
  const latestRequestIdRef = useRef(0);

  const startRequest = useCallback(async () => {
    const requestId = ++latestRequestIdRef.current;
    setRequest({ fix: null, error: null });
    const result = await getCurrentPosition(context).then(
      (position) => ({ fix: { position, at: context.adapters.clock.getNow() }, error: null }),
      (error) => ({ fix: null, error }),
    );
    if (requestId === latestRequestIdRef.current) setRequest(result);
  }, [context]);

  const clearRequest = useCallback(() => {
    latestRequestIdRef.current += 1;
    setRequest(null);
  }, []);

  return { request, startRequest, clearRequest };
}
