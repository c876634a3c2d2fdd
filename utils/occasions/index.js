export * from './dateIndex';
export * from './draft';
export * from './recurrence';
export * from './search';
