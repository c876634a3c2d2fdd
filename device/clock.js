/** @type {import('./interfaces').Clock} */
export const clock = {
  getTime: () => Date.now(),
  getOffset: (time) => -new Date(time).getTimezoneOffset(),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
