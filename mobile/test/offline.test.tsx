import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { launchApp, press, restartApp, serveVenue, setOnline, venue } from './support/app';
import { device } from './support/device';

serveVenue();

const stored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

test('after a restart while offline, Home and History show what was saved', async () => {
  const member = await venue.member({ tier: 'silver', balance: 1200 });
  await launchApp(member);
  await screen.findByText('1,200');
  await screen.findByText('Opening balance');

  await setOnline(false);
  await restartApp();
  await screen.findByText(/^Offline — updated 3:\d\d pm$/);
  expect(screen.getByTestId('balance')).toHaveTextContent('1,200');
  expect(screen.getByText('Silver · 10% off bottles')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Scan receipt' })).toBeDisabled();

  // The requests that failed on that launch must not have emptied the cache.
  await restartApp('/history');
  await screen.findByText('March 2027');
  expect(screen.getByText('Opening balance')).toBeOnTheScreen();

  await member.claim(await venue.ringUp({ totalCents: 4000 }));
  await setOnline(true);
  await screen.findByText('+440');
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('a reconnection that the phone does not announce is still noticed', async () => {
  await launchApp(await venue.member());
  await setOnline(false);
  await screen.findByText(/^Offline/);

  device.isOnline = true;
  await screen.findByRole('button', { name: 'Scan receipt', disabled: false });
});

test('the token stays in the keychain, and signing out offline still clears the phone', async () => {
  const member = await venue.member({ balance: 50 });
  await launchApp(member);
  await waitFor(async () => expect(await stored()).toContain(member.email));
  expect(await stored()).not.toContain(member.token);

  await setOnline(false);
  await restartApp('/account');
  await press('Sign out');
  await screen.findByRole('heading', { name: 'Sign in' });
  await waitFor(async () => expect(await stored()).not.toContain(member.id));
  expect(device.keychain.size).toBe(0);
});

test('saved data whose token is gone is erased at launch', async () => {
  const member = await venue.member();
  await launchApp(member);
  await waitFor(async () => expect(await stored()).toContain(member.id));

  device.keychain.clear();
  await restartApp();
  await screen.findByRole('heading', { name: 'Sign in' });
  await waitFor(async () => expect(await stored()).not.toContain(member.id));
});
