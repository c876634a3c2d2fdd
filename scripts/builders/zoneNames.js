import moment from 'moment-timezone';

/** In lower case, because the zone lookup ignores case. */
export const build = () => moment.tz.names().map((name) => name.toLowerCase());
