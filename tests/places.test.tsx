import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import * as mapKey from '@/services/mapKey';
import { placeSource } from '@/services/studios';
import { changeSettings } from '@/stores/settings';
import { fakeLocation } from '@/tests/fakes/location';
import { animateToRegion } from '@/tests/fakes/maps';
import { fakeNetwork } from '@/tests/fakes/network';
import { inMemorySearch } from '@/tests/fakes/placeSource';
import { press } from '@/tests/support/press';
import { passTime, renderApp } from '@/tests/support/renderApp';
import { returnToApp } from '@/tests/support/returnToApp';

const rows = () => screen.queryAllByTestId('place-row').map((row) => row.props.accessibilityLabel);
const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const tap = async (name, role?) => {
  await press(name, role);
  await passTime(50);
};
const spies: jest.SpyInstance[] = [];
const spy = (target, name) => spies[spies.push(jest.spyOn(target, name)) - 1];
afterEach(() => spies.splice(0).forEach((one) => one.mockRestore()));

async function openPlaces(location = {}) {
  Object.assign(fakeLocation, { permission: 'granted' }, location);
  await renderApp('/places');
  await passTime(50);
}

async function openDetail({ key = true, name = /^Sample Sunrise/ } = {}) {
  spy(mapKey, 'hasMapKey').mockReturnValue(key);
  await openPlaces();
  await tap(name);
  return spy(Linking, 'openURL').mockResolvedValue(true);
}

async function pull() {
  act(() => void screen.getByTestId('place-list').props.onRefresh());
  await passTime(50);
}

test('Acceptance check 8: Location denied', async () => {
  await openPlaces({ permission: 'undetermined', answer: 'denied' });
  await tap('Allow location');
  shows(/Your location is used to find studios/);
  const openSettings = spy(Linking, 'openSettings').mockResolvedValue();
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalled();
  await tap('News', 'tab');
  expect(screen.getByTestId('news-card')).toBeOnTheScreen();
});

test('Acceptance check 9: Places list and detail', async () => {
  await openPlaces();
  shows('Sample data');
  expect(rows().map((row) => row.split(', ')[1])).toEqual([
    '430 m',
    '820 m',
    '1.4 km',
    '1.9 km',
    '2.8 km',
    '3.6 km',
  ]);

  const openURL = await openDetail();
  expect(screen.getByTestId('map').props).toMatchObject({
    provider: 'google',
    scrollEnabled: false,
    initialRegion: { latitude: expect.closeTo(52.5215, 4), longitude: expect.closeTo(13.407, 4) },
  });
  expect(screen.getByTestId('place-marker').props.coordinate).toEqual({
    latitude: 52.523,
    longitude: 13.409,
  });
  expect(screen.getByTestId('user-marker').props.coordinate).toEqual(fakeLocation.position);
  shows('430 m north-east');
  await tap('Copy address');
  expect(setStringAsync).toHaveBeenCalledWith('1 Example Street, Berlin');
  await tap('Call');
  expect(openURL).toHaveBeenCalledWith('tel:+12025550100');
  await tap('Website');
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/studio-00');
});

test('Acceptance check 10: Directions', async () => {
  const openURL = await openDetail();
  const start =
    Platform.OS === 'ios'
      ? 'https://maps.apple.com/?daddr=52.523000,13.409000&dirflg='
      : 'google.navigation:q=52.523000,13.409000&mode=';
  await tap('Directions');
  expect(openURL).toHaveBeenLastCalledWith(`${start}w`);
  await tap('Driving', 'radio');
  await tap('Directions');
  expect(openURL).toHaveBeenLastCalledWith(`${start}d`);

  openURL.mockRejectedValue(new Error('no app'));
  await tap('Directions');
  shows(/No maps app opened/);
});

test('Acceptance check 12: Distance unit', async () => {
  await openPlaces();
  void changeSettings({ unit: 'mi' });
  await passTime();
  expect(rows()[1]).toBe('Example Street Gym, 0.5 mi');
});

test('with no key the map is never mounted, and missing fields are hidden', async () => {
  await openDetail({ key: false, name: /^Example Quiet Mat/ });
  shows('Map unavailable');
  expect(screen.getByTestId('map-sketch')).toBeOnTheScreen();
  expect(screen.queryByTestId('map')).toBeNull();
  expect(screen.queryByRole('button', { name: /Call|Website|Copy address/ })).toBeNull();
});

test('late tiles give Retry, and a drawn map stays, opens full screen and recentres', async () => {
  await openDetail();
  await passTime(10_000);
  shows('Map unavailable');
  await tap('Retry');
  fireEvent(screen.getByTestId('map'), 'mapLoaded');
  await passTime(10_000);
  await tap('Full screen map');
  animateToRegion.mockClear();
  await tap('Recentre');
  expect(animateToRegion).toHaveBeenCalledTimes(1);
});

test('a late fix shows the last known position, then replaces it', async () => {
  await openPlaces({ fixDelayMs: 30_000, lastKnown: { latitude: 52.523, longitude: 13.409 } });
  await passTime(10_000);
  await passTime(50);
  shows('Location may be out of date');
  expect(rows()[0]).toMatch(/<10 m$/);
  await passTime(20_000);
  await passTime(50);
  expect(screen.queryByText('Location may be out of date')).toBeNull();
  expect(rows()[0]).toMatch(/430 m$/);
});

test('services off, no position and an approximate one each have a state', async () => {
  await openPlaces({ switchedOn: false });
  shows('Location is switched off');
  Object.assign(fakeLocation, { switchedOn: true, fixDelayMs: 1e9 });
  await returnToApp();
  await passTime(10_000);
  shows('Your position was not found');
  Object.assign(fakeLocation, { fixDelayMs: 0, approximate: true });
  await tap('Retry');
  shows('Your location is approximate');
});

test('results are cached for 15 minutes and 500 m, and measured from the current fix', async () => {
  await openPlaces();
  const search = spy(placeSource, 'search');
  await openPlaces({ position: { latitude: 52.523, longitude: 13.409 } });
  expect(rows()[0]).toMatch(/<10 m$/);
  expect(search).toHaveBeenCalledTimes(0);
  await openPlaces({ position: { latitude: 52.526, longitude: 13.405 } });
  expect(search).toHaveBeenCalledTimes(1);
  await passTime(15 * 60_000);
  await openPlaces();
  expect(search).toHaveBeenCalledTimes(2);
});

test.each([{ fails: true }, { delayMs: 11_000 }])(
  'a source with %j keeps the list and offers Retry',
  async (fault) => {
    await openPlaces();
    spy(placeSource, 'search').mockImplementation(inMemorySearch(fault));
    await pull();
    await passTime(10_050);
    shows('Studios could not be searched');
    expect(screen.queryByText('Offline')).toBeNull();
    expect(rows()).toHaveLength(6);
  }
);

test('offline and far from any studio, the nearest can still be shown', async () => {
  fakeNetwork.setOnline(false);
  await openPlaces({ position: { latitude: 52.4, longitude: 13.06 } });
  shows('Offline');
  shows('No studios within 5 km');
  await tap('Show the nearest anyway');
  expect(rows()[0]).toMatch(/^Example Fitness and Yoga, 25\.\d km/);
});
