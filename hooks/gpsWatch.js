import { GPS_FIX_TIMEOUT_MS } from '../constants/compass';

export const INITIAL_GPS_STATE = { fix: null, problem: null };

const canReadPosition = (access) => access === 'granted' || access === 'approximate';

/**
 * Reports `{ fix, problem }` to `onChange` until the returned function is called. `problem` is
 * null, "noSignal", or a GpsAccess other than "granted"; only "approximate" comes with a fix.
 * It never prompts: on Android a prompt backgrounds the app, which would restart the watch.
 * @param {import('../device/interfaces').Gps} gps
 */
export function startGpsWatch(gps, onChange) {
  let isStopped = false;
  let timeoutId;
  let removeFixListener;

  function reportProblem(problem) {
    clearTimeout(timeoutId);
    if (!isStopped) onChange({ fix: null, problem });
  }

  const reportNoSignal = () => reportProblem('noSignal');

  function restartTimeout() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(reportNoSignal, GPS_FIX_TIMEOUT_MS);
  }

  // iOS reports disabled services or a revoked permission only as a watch error.
  function handleWatchError() {
    gps
      .getAccess()
      .then((access) => reportProblem(canReadPosition(access) ? 'noSignal' : access))
      .catch(reportNoSignal);
  }

  function handleAccess(access) {
    if (isStopped) return;
    if (!canReadPosition(access)) {
      reportProblem(access);
      return;
    }

    function reportFix(fix) {
      restartTimeout();
      onChange({ fix, problem: access === 'approximate' ? access : null });
    }
    reportFix(null);
    removeFixListener = gps.addFixListener(reportFix, handleWatchError);
  }

  gps.getAccess().then(handleAccess).catch(reportNoSignal);

  return function stopGpsWatch() {
    isStopped = true;
    clearTimeout(timeoutId);
    removeFixListener?.();
    removeFixListener = undefined;
  };
}
