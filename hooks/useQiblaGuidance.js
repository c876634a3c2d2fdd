import { useEffect, useState, useSyncExternalStore } from 'react';
import { ALIGNMENT_ENTER_DEGREES, ALIGNMENT_EXIT_DEGREES } from '../constants/compass';
import { normalizeBearing, shortestTurn } from '../utils/angles';
import { useDevice } from './useDevice';

/**
 * Returns the heading and the turn to the qibla (positive is clockwise) in whole degrees, each
 * null if unknown. Triggers one haptic tap each time `isAligned` becomes true.
 */
export function useQiblaGuidance(heading, { headingOffset, qibla }, isHeadingValid) {
  const { haptics } = useDevice();

  const headingDegrees = useSyncExternalStore(heading.addListener, () => {
    if (heading.getValue() === null) return null;
    return normalizeBearing(Math.round(heading.getValue() + headingOffset));
  });
  const turnDegrees = useSyncExternalStore(heading.addListener, () => {
    if (heading.getValue() === null || qibla === null) return null;
    return Math.round(shortestTurn(heading.getValue() + headingOffset, qibla.bearing));
  });

  const [wasAligned, setWasAligned] = useState(false);
  const threshold = wasAligned ? ALIGNMENT_EXIT_DEGREES : ALIGNMENT_ENTER_DEGREES;
  const isAligned = isHeadingValid && turnDegrees !== null && Math.abs(turnDegrees) <= threshold;
  if (isAligned !== wasAligned) setWasAligned(isAligned);

  useEffect(() => {
    if (isAligned) haptics.triggerTap();
  }, [haptics, isAligned]);

  return { headingDegrees, turnDegrees, isAligned };
}
