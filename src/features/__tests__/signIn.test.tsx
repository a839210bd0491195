import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';

import { ADA, createAccount } from '../testing/account';
import { launch, network, quit, setUpPhone } from '../testing/phone';
import { expectField, fill, tap } from '../testing/user';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig: {} } };
});

const EMPTY_HOME = 'Create your first inventory';
const credentials = { Email: ADA.email, Password: ADA.password };

function serveCodeFrom(hostUri: string | undefined): void {
  Constants.expoConfig!.hostUri = hostUri;
}

setUpPhone();
beforeEach(() => serveCodeFrom('laptop.test:8081'));

test('a new account on the offered development server starts at an empty Home', async () => {
  launch();
  await expectField('Server address', 'http://laptop.test:8080');
  await tap('New here? Create an account');
  await fill({ 'Your name': ADA.displayName, ...credentials });
  await tap('Create account');

  expect(await screen.findByText(EMPTY_HOME)).toBeOnTheScreen();
  expect([...network.asked]).toEqual(['http://laptop.test:8080/api']);
});

test('a typed address is used, kept through a restart, and offered after signing out', async () => {
  await createAccount();
  launch();
  await fill({ ...credentials, 'Server address': 'Stock.example.com' });
  await tap('Sign in');
  await screen.findByText(EMPTY_HOME);

  await quit();
  launch();
  await tap('Sign out');

  await expectField('Server address', 'https://stock.example.com');
  expect([...network.asked]).toEqual(['https://stock.example.com/api']);
});

test('an installed build asks for an address before it sends the password anywhere', async () => {
  serveCodeFrom(undefined);
  launch();
  await fill(credentials);
  await tap('Sign in');

  expect(await screen.findByText(/^Enter an address/)).toBeOnTheScreen();
  expect(network.asked.size).toBe(0);
});

test('a server out of reach is reported, and the same form works once it is back', async () => {
  await createAccount();
  network.online = false;
  launch();
  await fill(credentials);
  await tap('Sign in');
  expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();

  network.online = true;
  await tap('Sign in');
  expect(await screen.findByText(EMPTY_HOME)).toBeOnTheScreen();
});
