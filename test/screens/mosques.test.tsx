import {screen} from '@testing-library/react-native';
import {createFakePhone} from '../fakes/phone';
import {faults} from '../fakes/service';
import {launch, press, sees, seesNo} from '../support/app';

const jamek = {
  id: 'jamek',
  name: 'Masjid Jamek',
  lat: 3.1489,
  lon: 101.6956,
  distanceM: 1,
};
const lastRequest = phone => phone.service.requests.at(-1).url;

async function openMosques(service = {mosques: [jamek]}) {
  const phone = await launch();
  Object.assign(phone.service, service);
  await press('Mosques');
  return phone;
}

test('acceptance 9: a mosque search with no results', async () => {
  await openMosques({mosques: []});
  await press('2 km', 'radio');
  sees('No mosques found; widen the radius');
  await press('Search within 5 km');
  expect(screen.getByRole('radio', {name: '5 km'})).toBeChecked();
});

test('without location it searches from the saved town, or from one that is picked', async () => {
  const phone = await openMosques();
  ['Searching from Kuala Lumpur', '1.3 km · North-east'].forEach(sees);
  await press('Pick a town');
  await press(/^Putrajaya/);
  sees('Searching from Putrajaya');
  seesNo('Masjid Jamek');
  expect(lastRequest(phone)).toBe('/mosques?lat=2.94&lon=101.69&radius=5800');
});

test('the exact position centres the map, and only a rounded one is sent', async () => {
  const phone = await openMosques();
  phone.position = {lat: 3.15789, lon: 101.71234};
  await press('Use my location');
  expect(lastRequest(phone)).toBe('/mosques?lat=3.16&lon=101.71&radius=5800');
  expect(screen.UNSAFE_getByType('MapView').props.viewport.centre).toEqual(
    phone.position,
  );
  await press('2.1 km · South-west');
  await press('Open in maps');
  expect(phone.opened).toEqual([
    'geo:3.1489,101.6956?q=3.1489,101.6956(Masjid%20Jamek)',
  ]);
});

test('an error shows the retry banner, and not the empty state', async () => {
  const phone = await openMosques({mosques: [jamek], fault: faults['a 500']});
  sees('The mosques could not be loaded.');
  seesNo(/No mosques found/);
  phone.service.fault = undefined;
  await press('Retry');
  sees('Masjid Jamek');
});

test('a crash in the screen leaves a way back', async () => {
  const complaints = jest.spyOn(console, 'error').mockImplementation();
  const phone = createFakePhone();
  function MapView() {
    throw new Error('The map broke.');
  }
  await launch(phone, {views: {MapView}});
  await press('Mosques');
  sees('Something went wrong on this screen');
  await press('Back');
  sees('Kuala Lumpur · WLY01');
  complaints.mockRestore();
});
