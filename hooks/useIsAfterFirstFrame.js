import { useEffect, useState } from 'react';

/** False until the frame that shows the caller's first render. Always true unless `isEnabled`. */
export function useIsAfterFirstFrame(isEnabled) {
  const [isAfterFirstFrame, setIsAfterFirstFrame] = useState(!isEnabled);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const frameId = requestAnimationFrame(() => setIsAfterFirstFrame(true));
    return () => cancelAnimationFrame(frameId);
  }, [isEnabled]);

  return isAfterFirstFrame;
}
