import { useEffect, useEffectEvent, useState } from 'react';
import { resolveLocation } from '../utils/locations';
import { startGpsWatch } from './gpsWatch';
import { useIsForeground } from './useAppState';
import { useDevice } from './useDevice';
import { useGps } from './useGps';
import { useSettings, useUpdateSettings } from './useSettings';

function resolveGpsLocation({ fix, problem }, clock) {
  const position = { ...fix, isApproximate: problem === 'approximate' };
  return resolveLocation('gps', position, clock.getTimeZone(), clock.getTime());
}

/** Implements "Use GPS": prompts, waits for a fix and passes its location to `onLocation`. */
export function useGpsLocationRequest(onLocation) {
  const { clock } = useDevice();
  const [isRequested, setIsRequested] = useState(false);
  const [isApproximateAccepted, setIsApproximateAccepted] = useState(false);
  const { fix, problem, requestAccess } = useGps(isRequested);
  const blockingProblem = problem === 'approximate' && isApproximateAccepted ? null : problem;
  const hasUsableFix = fix !== null && blockingProblem === null;

  const resolveCurrentFix = useEffectEvent(() => resolveGpsLocation({ fix, problem }, clock));
  const completeRequest = useEffectEvent((location) => {
    setIsRequested(false);
    onLocation(location);
  });

  useEffect(() => {
    if (!hasUsableFix) return undefined;
    let isCancelled = false;
    resolveCurrentFix().then((location) => {
      if (!isCancelled) completeRequest(location);
    });
    return () => {
      isCancelled = true;
    };
  }, [hasUsableFix]);

  async function startRequest() {
    await requestAccess();
    setIsRequested(true);
  }

  return {
    isSearching: isRequested && blockingProblem === null,
    problem: blockingProblem,
    startRequest,
    acceptApproximateFix: () => setIsApproximateAccepted(true),
  };
}

/** Updates a GPS location at start and on each return to the foreground. */
export function useGpsLocationRefresh() {
  const { gps, clock } = useDevice();
  const updateSettings = useUpdateSettings();
  const isForeground = useIsForeground();
  const isGpsLocation = useSettings().location?.kind === 'gps';

  useEffect(() => {
    if (!isForeground || !isGpsLocation) return undefined;
    let isCancelled = false;

    const stopGpsWatch = startGpsWatch(gps, async (state) => {
      const isStillSearching = state.problem === null || state.problem === 'approximate';
      if (state.fix === null && isStillSearching) return;
      stopGpsWatch();
      if (state.fix === null) return;
      const location = await resolveGpsLocation(state, clock);
      if (!isCancelled) updateSettings({ location });
    });

    return () => {
      isCancelled = true;
      stopGpsWatch();
    };
  }, [gps, clock, updateSettings, isForeground, isGpsLocation]);
}
