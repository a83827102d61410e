import {useEffect, useState, type ReactNode} from 'react';
import {useStore} from '../../src/contexts/storeContext';
import {
  instantOf,
  MALAYSIA_OFFSET_MINUTES,
  MINUTE_MS,
} from '../../src/model/calendar';
import {ignore} from '../../src/services/tasks';
import {SERVICE_MODES} from '../service/modes';
import {phoneLog, simulate, simulation, type Simulation} from './simulation';

const PLACES = {
  'Kuala Lumpur': '3.139, 101.6869',
  Putrajaya: '2.9264, 101.6964',
  Taiping: '4.85, 100.7333',
  'Kota Kinabalu': '5.9804, 116.0735',
  Kuching: '1.5533, 110.3592',
  Makkah: '21.3891, 39.8579',
};

function setPosition(typed: string): void {
  const [lat, lon] = typed.match(/-?\d+(\.\d+)?/g)?.map(Number) ?? [];
  simulate({position: lon === undefined ? undefined : {lat, lon}});
}

function setClock(typed: string): void {
  const [date, time] = typed.split('T');
  simulate({
    clockAhead: typed ? instantOf(date, time) - Date.now() : undefined,
  });
}

const clockText = (ahead: number): string =>
  new Date(Date.now() + ahead + MALAYSIA_OFFSET_MINUTES * MINUTE_MS)
    .toISOString()
    .slice(0, 16);

function ServiceMode({url}: {url: string}): ReactNode {
  const [mode, setMode] = useState('normal');
  const show = (reply: Promise<Response>): void => {
    reply.then(async each => setMode((await each.json()).mode)).catch(ignore);
  };
  useEffect(() => show(fetch(`${url}/stand-in/mode`)), [url]);
  return (
    <label>
      Service
      <select
        value={mode}
        onChange={({target}) =>
          show(fetch(`${url}/stand-in/mode/${target.value}`, {method: 'POST'}))
        }>
        {SERVICE_MODES.map(each => (
          <option key={each}>{each}</option>
        ))}
      </select>
    </label>
  );
}

/** Beside the phone on a wide window: sets the world that the app finds itself in. */
export function Panel({standInUrl}: {standInUrl?: string}): ReactNode {
  const {
    position,
    clockAhead,
    compass,
    heading = 0,
    ...switches
  } = useStore(simulation);
  const [first] = useState({
    position: position && `${position.lat}, ${position.lon}`,
    clock: clockAhead && clockText(clockAhead),
  });
  const log = useStore(phoneLog);
  const checkbox = (
    name: 'diskFull' | 'inexactAlarms',
    label: string,
  ): ReactNode => (
    <label>
      <input
        type="checkbox"
        checked={switches[name] ?? false}
        onChange={({target}) => simulate({[name]: target.checked})}
      />
      {label}
    </label>
  );
  return (
    <>
      <h2>Preview</h2>
      {standInUrl && <ServiceMode url={standInUrl} />}
      <label>
        Position
        <input
          list="places"
          placeholder="The browser’s, or lat, lon"
          defaultValue={first.position}
          onChange={({target}) => setPosition(target.value)}
        />
      </label>
      <datalist id="places">
        {Object.entries(PLACES).map(([name, value]) => (
          <option key={name} value={value} label={name} />
        ))}
      </datalist>
      <label>
        Clock, in Malaysia (empty is now)
        <input
          type="datetime-local"
          max="2099-12-31T23:59"
          defaultValue={first.clock}
          onChange={({target}) => setClock(target.value)}
        />
      </label>
      <label>
        Compass
        <select
          value={compass ?? ''}
          onChange={({target}) =>
            simulate({
              compass: (target.value || undefined) as Simulation['compass'],
            })
          }>
          <option value="">the browser’s, if any</option>
          <option>good</option>
          <option>inaccurate</option>
        </select>
      </label>
      <label>
        Heading: {heading}°
        <input
          type="range"
          max={359}
          value={heading}
          onChange={({target}) =>
            simulate({
              heading: target.valueAsNumber,
              compass: compass ?? 'good',
            })
          }
        />
      </label>
      {checkbox('diskFull', 'The disk is full')}
      {checkbox('inexactAlarms', 'Exact alarms are denied')}
      <ol aria-label="What the phone did">
        {log.map((line, index) => (
          <li key={index}>{line}</li>
        ))}
      </ol>
    </>
  );
}
