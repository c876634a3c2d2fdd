/** @param {import('../utils/dateInput').InputError | undefined} error */
export function formatInputError(locale, error) {
  if (!error) return undefined;
  const { code, calendar, month, firstDate, lastDate, ...params } = error;
  if (month) params.monthName = locale.getMonthName(calendar, month);
  if (firstDate) params.firstDate = locale.formatDate(calendar, firstDate);
  if (lastDate) params.lastDate = locale.formatDate(calendar, lastDate);
  return locale.getText(`errors.${code}`, params);
}
