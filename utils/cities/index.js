// Screens reach this module through import(), so that the list is not loaded at start.
export { prominentCities, searchCities } from './cityList';
export { surroundingsOf } from './surroundings';
