export * from './localTimes';
export { timesFor } from './timesFor';
export * from './upcoming';
