import { useSyncExternalStore } from 'react';
import { createRoot } from 'react-dom/client';
import { useWindowDimensions } from 'react-native';
import { SCENARIOS } from '../scenarios';
import './preview.css';

/** Matches the media query in preview.css. */
const MIN_WINDOW_WIDTH = 800;
const ANGLE_RANGES = { heading: [0, 359], pitch: [-90, 90], roll: [-90, 90] };

const useObservable = ({ addListener, getValue }) => useSyncExternalStore(addListener, getValue);

function SearchParamSelect({ label, name, value, options }) {
  function applySearchParam(event) {
    const searchParams = new URLSearchParams(window.location.search);
    searchParams.set(name, event.target.value);
    window.location.assign(`?${searchParams}`);
  }

  return (
    <label>
      {label}
      <select value={value} onChange={applySearchParam}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

function OrientationControls({ orientation }) {
  const angles = useObservable(orientation);
  return Object.entries(ANGLE_RANGES).map(([name, [min, max]]) => (
    <label key={name}>
      {`${name} ${angles[name]}°`}
      <input
        type="range"
        min={min}
        max={max}
        value={angles[name]}
        onChange={(event) =>
          orientation.setValue({ ...angles, [name]: event.target.valueAsNumber })
        }
      />
    </label>
  ));
}

function PendingNotifications({ notifications }) {
  const requests = useObservable(notifications.pendingRequests);
  return (
    <section data-testid="pending-notifications">
      <h2>{`Pending notifications (${requests.length})`}</h2>
      {requests.map((request) => (
        <button
          key={request.id}
          className="entry"
          onClick={() => notifications.tapNotification(request)}
        >
          {[new Date(request.time).toLocaleString(), request.title, request.body].join('\n')}
        </button>
      ))}
    </section>
  );
}

function EventLog({ eventLog }) {
  return (
    <section data-testid="event-log">
      <h2>Haptics and shared text</h2>
      {useObservable(eventLog).map((text, index) => (
        <p key={index} className="entry">
          {text}
        </p>
      ))}
    </section>
  );
}

function Panel({ device, options, eventLog }) {
  if (useWindowDimensions().width < MIN_WINDOW_WIDTH) return null;
  return (
    <aside className="panel">
      <h2>Simulated phone</h2>
      <SearchParamSelect
        label="Scenario"
        name="scenario"
        value={options.scenarioName}
        options={Object.keys(SCENARIOS)}
      />
      <SearchParamSelect
        label="Font scale"
        name="fontScale"
        value={options.fontScale}
        options={[1, 1.15, 1.3, 2]}
      />
      <SearchParamSelect
        label="Sample occasions"
        name="occasions"
        value={options.occasionCount}
        options={[0, 20, 2000]}
      />
      <OrientationControls orientation={device.sensors.orientation} />
      <EventLog eventLog={eventLog} />
      <PendingNotifications notifications={device.notifications} />
    </aside>
  );
}

/** Once the window is wide enough, mounts the panel beside the body, which is the phone frame. */
export function mountPanel(props) {
  function renderPanel() {
    const container = document.documentElement.appendChild(document.createElement('div'));
    createRoot(container).render(<Panel {...props} />);
  }

  const widthQuery = window.matchMedia(`(min-width: ${MIN_WINDOW_WIDTH}px)`);
  if (widthQuery.matches) renderPanel();
  else widthQuery.addEventListener('change', renderPanel, { once: true });
}
