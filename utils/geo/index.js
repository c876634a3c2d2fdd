export * from './heading';
export * from './magneticModel';
export * from './qibla';
