import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../App';
import { createObservable } from '../utils/observable';
import { cancelClickAfterDrag } from './cancelClickAfterDrag';
import { mountPanel } from './panel/Panel';
import { createPreviewDevice } from './previewDevice';

const searchParams = new URLSearchParams(window.location.search);
const eventLog = createObservable([]);
const options = {
  scenarioName: searchParams.get('scenario') ?? 'default',
  fontScale: Number(searchParams.get('fontScale') ?? 1),
  occasionCount: Number(searchParams.get('occasions') ?? 0),
  logEvent: (text) => eventLog.setValue([text, ...eventLog.getValue()]),
};
const device = createPreviewDevice(options);

registerRootComponent(() => <App device={device} />);
mountPanel({ device, options, eventLog });
cancelClickAfterDrag(document.body);
