const initial = () => ({
  permission: 'undetermined',
  answer: 'granted',
  approximate: false,
  switchedOn: true,
  fixDelayMs: 0,
  position: { latitude: 52.52, longitude: 13.405 },
  lastKnown: null as { latitude: number; longitude: number } | null,
});

export const fakeLocation = {
  ...initial(),
  reset: () => void Object.assign(fakeLocation, initial()),
};

export const Accuracy = { Balanced: 3 };
export const hasServicesEnabledAsync = async () => fakeLocation.switchedOn;
export const getLastKnownPositionAsync = async () =>
  fakeLocation.lastKnown && { coords: fakeLocation.lastKnown };

export const getForegroundPermissionsAsync = async () => ({
  status: fakeLocation.permission,
  android: { accuracy: fakeLocation.approximate ? 'coarse' : 'fine' },
});

export function requestForegroundPermissionsAsync() {
  fakeLocation.permission = fakeLocation.answer;
  return getForegroundPermissionsAsync();
}

export async function getCurrentPositionAsync() {
  if (fakeLocation.fixDelayMs)
    await new Promise((done) => setTimeout(done, fakeLocation.fixDelayMs));
  return { coords: fakeLocation.position };
}
