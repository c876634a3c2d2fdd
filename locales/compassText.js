import { ALIGNMENT_ENTER_DEGREES } from '../constants/compass';
import { shortestTurn } from '../utils/angles';

function formatTurn({ getText }, key, turnDegrees, params) {
  const side = turnDegrees > 0 ? 'right' : 'left';
  return getText(`compass.${key}.${side}`, { ...params, degrees: Math.abs(turnDegrees) });
}

function getInvalidSubtitleKey(status, headingDegrees) {
  if (headingDegrees === null) return 'compass.northUp';
  return status === 'interference' ? 'compass.unreliable' : 'compass.frozen';
}

/** Formats `useQiblaGuidance` output. It gives no direction unless `status` is "valid". */
export function formatCompassReadout(
  locale,
  { status, northRef, headingDegrees, turnDegrees, isAligned },
) {
  const { getText } = locale;
  if (status !== 'valid' || headingDegrees === null) {
    const title = getText(`compass.status.${status === 'valid' ? 'starting' : status}`);
    const subtitle = getText(getInvalidSubtitleKey(status, headingDegrees));
    return { title, subtitle, spokenText: `${title}. ${subtitle}` };
  }

  const direction = locale.names.directions[Math.round(headingDegrees / 45) % 8];
  const subtitle = getText('compass.heading', {
    degrees: locale.formatDegrees(headingDegrees),
    reference: getText(`compass.fromNorth.${northRef}`),
  });
  if (turnDegrees === null) {
    return { title: direction, subtitle, spokenText: `${direction}. ${subtitle}` };
  }
  if (isAligned) {
    const spokenText = getText('compass.spokenAligned', { direction });
    return { title: getText('compass.aligned'), subtitle, spokenText };
  }
  return {
    title: formatTurn(locale, 'turn', turnDegrees),
    subtitle,
    spokenText: formatTurn(locale, 'spokenTurn', turnDegrees, { direction }),
  };
}

export function formatSunHint(locale, sunBearing, qiblaBearing) {
  const turnDegrees = Math.round(shortestTurn(sunBearing, qiblaBearing));
  return Math.abs(turnDegrees) <= ALIGNMENT_ENTER_DEGREES
    ? locale.getText('compass.sunHint.aligned')
    : formatTurn(locale, 'sunHint', turnDegrees);
}
