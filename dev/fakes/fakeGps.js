const FIX_INTERVAL_MS = 1000;
const FIRST_FIX_DELAY_MS = 50;

/** Replays a scenario's fixes. Tests can change `state` and read its `watchCount`. */
export function createFakeGps(scenario, clock) {
  const state = {
    access: scenario.initialAccess,
    fixes: scenario.fixes,
    watchCount: 0,
    requestCount: 0,
  };

  return {
    state,
    getAccess: async () => state.access,

    async requestAccess() {
      state.requestCount += 1;
      if (state.access === 'undetermined') state.access = scenario.access;
      return state.access;
    },

    addFixListener(onFix) {
      let fixIndex = 0;
      let timeoutId = setTimeout(emitFix, FIRST_FIX_DELAY_MS);

      function emitFix() {
        timeoutId = setTimeout(emitFix, FIX_INTERVAL_MS);
        if (state.fixes.length === 0) return;
        onFix({ ...state.fixes[fixIndex % state.fixes.length], timestamp: clock.getTime() });
        fixIndex += 1;
      }

      state.watchCount += 1;
      return () => {
        state.watchCount -= 1;
        clearTimeout(timeoutId);
      };
    },
  };
}
