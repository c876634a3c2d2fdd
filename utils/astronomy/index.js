export { vernalEquinox } from './equinox';
export { sunInSky } from './sunPosition';
