export { timesFor } from './timesFor';
export * from './upcoming';
