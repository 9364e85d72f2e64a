/** A long task that the rider watches: it has progress and Cancel, and it keeps the screen awake. */
import { useMutation } from "@tanstack/react-query";
import { useEffect, useId, useRef, useState } from "react";
import { useAdapters } from "./useAppContext.js";

/**
 * `runTask(input, { signal, onProgress })` reports whole percentages. `start(input)` does nothing while the task
 * runs. Unmounting cancels it. A cancellation is not an `error`.
 */
export function useProgressTask(runTask) {
  const { keepAwake } = useAdapters();
  const keepAwakeTag = useId();
  const controllerRef = useRef(null);
  const [percent, setPercent] = useState(0);

  const { mutate, reset, variables, isPending, isSuccess, data, error } = useMutation({
    mutationFn: ({ input, signal }) =>
      runTask(input, { signal, onProgress: (newPercent) => !signal.aborted && setPercent(newPercent) }),
  });

  useEffect(() => {
    if (!isPending) return undefined;
    keepAwake.activate(keepAwakeTag);
    return () => void keepAwake.deactivate(keepAwakeTag);
  }, [isPending, keepAwake, keepAwakeTag]);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function startTask(input) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setPercent(0);
    mutate(
      { input, signal: controllerRef.current.signal },
      { onSettled: () => (controllerRef.current = null) },
    );
  }

  function cancelTask() {
    controllerRef.current?.abort();
    controllerRef.current = null;
    reset();
  }

  return {
    start: startTask,
    cancel: cancelTask,
    input: variables?.input,
    isRunning: isPending,
    isSuccess,
    percent,
    result: data,
    // Removing a system or a map cancels its task from outside this hook.
    error: error?.code === "CANCELLED" ? null : error,
  };
}
