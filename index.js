import { registerRootComponent } from 'expo';
import { App } from './App';
import { appState } from './device/appState';
import { clock } from './device/clock';
import { display } from './device/display';
import { gps } from './device/gps';
import { haptics } from './device/haptics';
import { notifications } from './device/notifications';
import { photos } from './device/photos';
import { sensors } from './device/sensors';
import { sharing } from './device/sharing';
import { store } from './device/store';
import { system } from './device/system';

/** @type {import('./device/interfaces').Device} */
const device = {
  appState,
  clock,
  display,
  gps,
  haptics,
  notifications,
  photos,
  sensors,
  sharing,
  store,
  system,
};

registerRootComponent(() => <App device={device} />);
