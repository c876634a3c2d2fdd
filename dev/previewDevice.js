import { appState } from '../device/appState';
import { clock } from '../device/clock';
import { display } from '../device/display';
import { store as persistentStore } from '../device/store';
import { system } from '../device/system';
import { writeOccasion } from '../storage/occasionRecords';
import { createBrowserPhotos } from './fakes/browserPhotos';
import { createFakeGps } from './fakes/fakeGps';
import { createFakeNotifications } from './fakes/fakeNotifications';
import { createFakeSensors } from './fakes/fakeSensors';
import { createMemoryStore } from './fakes/memoryStore';
import { createSampleOccasions } from './sampleOccasions';
import { getScenario } from './scenarios';

function createSampleStore(occasionCount) {
  const store = createMemoryStore();
  createSampleOccasions(occasionCount).forEach((occasion) => writeOccasion(store, occasion));
  return store;
}

/** Keeps `state[field]` across reloads, as a phone keeps a permission across launches. */
function persistField(storageKey, state, field) {
  state[field] = localStorage.getItem(storageKey) ?? state[field];
  window.addEventListener('pagehide', () => localStorage.setItem(storageKey, state[field]));
}

/** Combines the adapters that work in a browser with fakes for the rest. */
export function createPreviewDevice({ scenarioName, fontScale, occasionCount, logEvent }) {
  const scenario = getScenario(scenarioName);
  const store = occasionCount > 0 ? createSampleStore(occasionCount) : persistentStore;
  const photos = createBrowserPhotos();
  const gps = createFakeGps(scenario, clock);
  const notifications = createFakeNotifications(clock, {
    promptResult: scenario.access === 'denied' ? 'denied' : 'granted',
  });
  persistField(`preview/${scenarioName}/gps`, gps.state, 'access');
  persistField(`preview/${scenarioName}/notifications`, notifications.state, 'permission');

  return {
    appState,
    clock,
    display: { ...display, getFontScale: () => fontScale },
    gps,
    haptics: { triggerTap: () => logEvent('Haptic tap') },
    notifications,
    photos,
    sensors: createFakeSensors(scenario),
    sharing: { shareText: async (text) => logEvent(text) },
    // Occasions load through listKeys, so their photos are available by the time they render.
    store: { ...store, listKeys: () => photos.loadPhotos().then(store.listKeys) },
    system: { ...system, openSettings: () => logEvent('Opened the system settings') },
  };
}
