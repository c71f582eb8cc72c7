/** @jest-environment node */
import { spawnSync } from 'node:child_process';

function loadReleaseConfig(apiUrl) {
  const env = { ...process.env, NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl };
  return spawnSync(process.execPath, ['metro.config.js'], { env, encoding: 'utf8' });
}

it.each([
  ['a missing URL', undefined],
  ['a cleartext URL', 'http://mildair.example.com'],
  ['a URL with a path', 'https://example.com/mildair'],
])('refuses a release bundle for %s', (_, apiUrl) => {
  expect(loadReleaseConfig(apiUrl).stderr).toContain('Error: EXPO_PUBLIC_API_URL must be');
});

it.each(['https://mildair.example.com:8443', 'http://localhost:3000'])('accepts %s', apiUrl => {
  expect(loadReleaseConfig(apiUrl).status).toBe(0);
});
