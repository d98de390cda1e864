// The other Jest tests leave class names unapplied. This one compiles them as a phone build does.
import { screen, within } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import { FONTS } from '@/constants/theme';
import { launchApp, press, serveVenue, setOnline, type, venue } from './support/app';

serveVenue();

beforeAll(() => {
  const tailwind = [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'];
  const css = execFileSync(process.execPath, tailwind, {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  injectData(cssToReactNativeRuntime(css, { inlineRem: 16 }));
});

const TEAL = 'rgba(10, 118, 98, 1)';

test('the theme reaches native views, and no change of state remounts one', async () => {
  const log = jest.spyOn(console, 'log');
  const member = await venue.member({ tier: 'gold', balance: 2340 });
  await launchApp(null);

  await press('Sign in');
  await type('E-mail', member.email);
  await type('Password', member.password);
  expect(screen.getByLabelText('E-mail')).toHaveStyle({ fontFamily: FONTS.normal, fontSize: 16 });
  await press('Sign in');

  expect(await screen.findByTestId('balance')).toHaveStyle({
    fontFamily: FONTS.bold,
    fontSize: 48,
    lineHeight: 60,
  });
  expect(screen.getByText('Earning 1.25× points')).toHaveStyle({ color: TEAL });
  const scan = screen.getByRole('button', { name: 'Scan receipt' });
  expect(scan).toHaveStyle({ minHeight: 44 });
  expect(within(scan).getByText('Scan receipt')).toHaveStyle({ color: 'rgba(255, 255, 255, 1)' });

  await setOnline(false);
  for (const tab of ['Rewards', 'Events', 'Golf', 'Account']) await press(tab);
  // NativeWind logs a warning when it has to remount a view.
  expect(log).not.toHaveBeenCalled();
});
