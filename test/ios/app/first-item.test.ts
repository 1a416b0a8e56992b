import { configure, screen, waitFor } from '@testing-library/react-native';
import { type ForkedServer, forkTestServer } from './fork-test-server';
import { launchApp } from './launch-app';
import { fillField, pressButton } from './user-actions';

const EMAIL = 'owner@example.com';

// With a cold cache, Babel compiles the whole app during the test.
jest.setTimeout(300_000);
configure({ asyncUtilTimeout: 30_000 });

let server: ForkedServer;

async function signUp() {
  await fillField('E-mail address', EMAIL);
  await pressButton('Sign in with e-mail');
  await screen.findByLabelText('Sign-in code');
  await fillField('Sign-in code', await server.readSignInCode(EMAIL));
  await pressButton('Sign in');
  await fillField('Alias', 'Golden Hour');
  await pressButton('Continue');
}

beforeAll(async () => {
  server = await forkTestServer();
});

afterAll(() => server.stop());

test('a new user gets from Sign-in to a synced item, with no error or warning', async () => {
  const consoleError = jest.spyOn(console, 'error');
  const consoleWarn = jest.spyOn(console, 'warn');
  launchApp(server.url);

  await signUp();
  await pressButton('Add');
  await fillField('Name', 'Main body');
  await fillField('Serial number', 'ab-1234 x');
  await pressButton('Save');

  expect(await screen.findByText('AB1234X')).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.queryByText('Pending sync')).not.toBeOnTheScreen(),
  );
  expect(consoleError).not.toHaveBeenCalled();
  expect(consoleWarn).not.toHaveBeenCalled();
});
