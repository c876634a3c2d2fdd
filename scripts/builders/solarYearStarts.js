import { FIRST_CONVERTIBLE_YEAR, LAST_YEAR } from '../../constants/calendars';
import { DAY } from '../../constants/time';
import { vernalEquinox } from '../../utils/astronomy/equinox';
import { apparentSun } from '../../utils/astronomy/solarModel';
import { range } from '../../utils/numbers';

const IRAN_MERIDIAN = 52.5;
/** Room to look for an occasion's next date from the end of the range. */
const SPARE_YEARS = 4;

/** The day whose true noon on Iran's meridian is the first after the equinox. */
function firstDayOf(year) {
  const equinox = vernalEquinox(year);
  const sundialDays = (equinox + apparentSun(equinox).equationOfTime) / DAY + IRAN_MERIDIAN / 360;
  return Math.round(sundialDays);
}

export const build = () => range(FIRST_CONVERTIBLE_YEAR, LAST_YEAR + SPARE_YEARS).map(firstDayOf);
