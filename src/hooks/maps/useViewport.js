/** The measured size of a map. */
import { useState } from "react";

/** Returns `[viewport, handleLayout]`. A hidden screen reports a size of zero, which is ignored. */
export function useViewport(initialViewport = null) {
  const [viewport, setViewport] = useState(initialViewport);

  function handleLayout({ nativeEvent }) {
    const { width, height } = nativeEvent.layout;
    const hasChanged = width !== viewport?.width || height !== viewport?.height;
    if (hasChanged && width > 0 && height > 0) setViewport({ width, height });
  }

  return [viewport, handleLayout];
}
