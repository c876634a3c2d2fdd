export const dayOf = (isoDate) => Date.parse(isoDate) / 864e5;
export const isoOf = (day) => new Date(day * 864e5).toISOString().slice(0, 10);
export const ymd = (year, month, day) => ({ year, month, day });

export const daysBetween = (firstIsoDate, lastIsoDate) =>
  Array.from(
    { length: dayOf(lastIsoDate) - dayOf(firstIsoDate) + 1 },
    (_, index) => dayOf(firstIsoDate) + index,
  );
