import { useEffect, useState } from 'react';

/** Mounts `children` after the frame that shows the rest of the screen. */
export function AfterFirstFrame({ children }) {
  const [isMounted, setIsMounted] = useState(false);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsMounted(true));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return isMounted && children;
}
