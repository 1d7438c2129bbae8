import { afterEach, expect, test, vi } from 'vitest';

const RELEASE_ENVIRONMENT = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://rumfa.test',
  GOOGLE_MAPS_API_KEY: 'map-key',
};

async function loadConfig(overrides: Record<string, string | undefined> = {}) {
  for (const [name, value] of Object.entries({ ...RELEASE_ENVIRONMENT, ...overrides }))
    vi.stubEnv(name, value);
  vi.resetModules();
  return (await import('./app.config')).default;
}

afterEach(() => vi.unstubAllEnvs());

test('a release config passes the map key to the maps plugin', async () => {
  const { plugins } = await loadConfig();
  expect(plugins).toContainEqual(['react-native-maps', { androidGoogleMapsApiKey: 'map-key' }]);
});

test('a release config requires the API URL', async () => {
  await expect(loadConfig({ EXPO_PUBLIC_API_URL: undefined })).rejects.toThrow(
    'EXPO_PUBLIC_API_URL',
  );
});

test('a release config rejects an http API URL', async () => {
  await expect(loadConfig({ EXPO_PUBLIC_API_URL: 'http://rumfa.test' })).rejects.toThrow(
    'must be an https URL',
  );
});

test('a release config requires the map key', async () => {
  await expect(loadConfig({ GOOGLE_MAPS_API_KEY: undefined })).rejects.toThrow(
    'GOOGLE_MAPS_API_KEY',
  );
});

test('a development config loads without settings', async () => {
  const config = await loadConfig({
    NODE_ENV: 'development',
    EXPO_PUBLIC_API_URL: undefined,
    GOOGLE_MAPS_API_KEY: undefined,
  });
  expect(config.name).toBe('Rumfa');
});
