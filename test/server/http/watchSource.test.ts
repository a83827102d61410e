import {watchSource, type Watcher} from '../../../server/src/http/watchSource';
import {day, published} from './records';
import {eventually} from './support';

const corrected = published({prayerDays: [day({asar: '16:46'})]});
const source = {version: jest.fn(), load: jest.fn()};
const log = jest.fn();
let watcher: Watcher;

const january = () =>
  watcher.served().snapshot.timetables.get('WLY01')?.month('2027-01');
const serves = (asar: string) =>
  expect(january()).toMatchObject({days: [{asar}]});

beforeEach(async () => {
  jest.resetAllMocks();
  source.version.mockResolvedValue('1');
  source.load.mockResolvedValue(published());
  watcher = await watchSource(source, {publicUrl: 'https://a.example', log});
});
afterEach(() => watcher.stop());

test('nothing is loaded again while the version stays', async () => {
  await eventually(() =>
    expect(source.version.mock.calls.length).toBeGreaterThan(2),
  );
  expect(source.load).toHaveBeenCalledTimes(1);
});

test('a publication made during a load is not missed', async () => {
  source.load.mockResolvedValue(corrected).mockImplementationOnce(async () => {
    source.version.mockResolvedValue('3');
    return published();
  });
  source.version.mockResolvedValue('2');
  await eventually(() => serves('16:46'));
  expect(watcher.served().version).toBe('3');
});

test('a failing load leaves the last publication in service, and is logged once', async () => {
  source.load.mockRejectedValue(new Error('Connection lost'));
  source.version.mockResolvedValue('2');
  await eventually(() =>
    expect(source.load.mock.calls.length).toBeGreaterThan(2),
  );
  expect(watcher.served()).toMatchObject({version: '1', upToDate: false});
  serves('16:45');

  source.load.mockResolvedValue(corrected);
  await eventually(() => serves('16:46'));
  expect(log.mock.calls.flat()).toEqual([
    'Serving publication 1',
    'Cannot read the published records, so answering from memory: Connection lost',
    'Serving publication 2',
    'The published records can be read again',
  ]);
});
