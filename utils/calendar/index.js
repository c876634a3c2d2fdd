export * from './conversion';
export * from './days';
export {
  canShiftMonth,
  correctionShift,
  shiaMonthStatus,
  withMonthShifted,
  withoutCorrection,
} from './shia';
