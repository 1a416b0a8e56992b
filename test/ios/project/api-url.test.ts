import { spawnSync } from 'node:child_process';
import { ROOT_DIRECTORY } from './commands';

function checkApiUrl(configuration: string, apiUrl: string) {
  return spawnSync('/bin/sh', ['ios/check-api-url.sh'], {
    cwd: ROOT_DIRECTORY,
    env: { CONFIGURATION: configuration, KITWARDEN_API_URL: apiUrl },
    encoding: 'utf8',
  });
}

test.each([
  ['Debug', 'http://localhost:4000'],
  ['Debug', 'https://api.example.com'],
  ['Release', 'https://api.example.com'],
])('a %s build accepts the API URL "%s"', (configuration, apiUrl) => {
  expect(checkApiUrl(configuration, apiUrl).status).toBe(0);
});

test.each([
  ['Debug', ''],
  ['Release', ''],
  ['Release', 'https://'],
  ['Release', 'http://api.example.com'],
])('a %s build fails with the API URL "%s"', (configuration, apiUrl) => {
  expect(checkApiUrl(configuration, apiUrl)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^error: KITWARDEN_API_URL/),
  });
});
