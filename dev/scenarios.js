/** Ferdowsi Square, Tehran. */
const STATIONARY_FIX = {
  lat: 35.7013,
  lon: 51.4191,
  altitude: 1190,
  accuracyM: 5,
  speedMps: 0,
  courseDeg: null,
};
const WALKING_FIXES = [195, 197, 196, 194].map((courseDeg) => ({
  ...STATIONARY_FIX,
  speedMps: 1.8,
  courseDeg,
}));

/**
 * `initialAccess` is the GpsAccess before the prompt, and `access` after it. `fixes` are replayed
 * in a loop. `fieldStrength` is in µT; null means that there is no magnetometer.
 */
const createScenario = (overrides) => ({
  initialAccess: 'undetermined',
  access: 'granted',
  fixes: [STATIONARY_FIX],
  fieldStrength: 48,
  ...overrides,
});

export const SCENARIOS = {
  default: createScenario({}),
  walking: createScenario({ initialAccess: 'granted', fixes: WALKING_FIXES }),
  stationary: createScenario({ initialAccess: 'granted' }),
  'no-fix': createScenario({ initialAccess: 'granted', fixes: [] }),
  denied: createScenario({ access: 'denied' }),
  'services-off': createScenario({ initialAccess: 'servicesOff', access: 'servicesOff' }),
  approximate: createScenario({
    access: 'approximate',
    fixes: [{ ...STATIONARY_FIX, altitude: null, accuracyM: 2000, speedMps: null }],
  }),
  'no-magnetometer': createScenario({ fieldStrength: null }),
  interference: createScenario({ fieldStrength: 150 }),
};

export function getScenario(name) {
  if (!Object.hasOwn(SCENARIOS, name)) {
    throw new RangeError(
      `Unknown scenario "${name}"; expected one of ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  return SCENARIOS[name];
}
