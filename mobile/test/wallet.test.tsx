import { screen } from '@testing-library/react-native';
import axios from 'axios';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Platform } from 'react-native';
import NativeWallet from 'react-native-wallet-manager/lib/commonjs/specs/NativeWalletManager';
import { launchApp, press, serveVenue, venue } from './support/app';
import { files } from './support/camera';

const scratch = mkdtempSync(path.join(tmpdir(), 'wallet-'));
const makeCertificates = `import('../../server/src/demo/wallet.ts')
  .then((demo) => demo.demoWalletSettings(process.argv[1]))
  .then((settings) => console.log(JSON.stringify(settings)))`;
const settings = JSON.parse(
  execFileSync(process.execPath, ['--import', 'tsx', '-e', makeCertificates, scratch], {
    cwd: __dirname,
    encoding: 'utf8',
  }),
);
serveVenue(settings);
afterAll(() => rmSync(scratch, { recursive: true }));

const download = async (url: string, headers: Record<string, string>): Promise<Buffer> =>
  (await axios.get(url, { headers, responseType: 'arraybuffer' })).data;

// A pass is a zip that stores its files uncompressed.
const passField = (pass: Uint8Array, name: string) =>
  Buffer.from(pass).toString().match(`"${name}":"([^"]+)"`)![1];
const identityOf = (pass: Uint8Array) =>
  `${passField(pass, 'passTypeIdentifier')} ${passField(pass, 'serialNumber')}`;

if (Platform.OS === 'ios') {
  // Follows WalletManagerImpl.swift, which refuses a card that Wallet already holds.
  const wallet = new Map<string, Buffer>();
  const failure = (code: string) => Object.assign(new Error(code), { code });
  beforeEach(() => {
    wallet.clear();
    jest
      .mocked(NativeWallet.removePass)
      .mockImplementation(async (type, serial) => wallet.delete(`${type} ${serial}`));
    jest.mocked(NativeWallet.addPassFromUrl).mockImplementation(async (url, headers: any) => {
      const pass = await download(url, headers);
      if (wallet.has(identityOf(pass))) throw failure('PASS_ALREADY_EXISTS');
      return !!wallet.set(identityOf(pass), pass);
    });
  });

  test('adding the card again replaces the one in Wallet', async () => {
    const member = await venue.member();
    await launchApp(member, '/account');
    await press('Add to wallet');
    await screen.findByText('Your card is in Wallet.');

    await member.claim(await venue.ringUp({ totalCents: 4000 }));
    await press('Add to wallet');
    await screen.findByText('Your card is in Wallet.');
    expect([...wallet.values()].map(String)).toEqual([expect.stringContaining('"value":"410"')]);
  });

  test('a member who cancels a replacement is told that the old card is gone', async () => {
    await launchApp(await venue.member(), '/account');
    await press('Add to wallet');
    await screen.findByText('Your card is in Wallet.');

    jest
      .mocked(NativeWallet.addPassFromUrl)
      .mockRejectedValueOnce(failure('PASS_ALREADY_EXISTS'))
      .mockRejectedValueOnce(failure('USER_CANCELLED'));
    await press('Add to wallet');
    await screen.findByText(/^Your outdated card has left Wallet/);
    expect(wallet.size).toBe(0);
  });

  test('a refused card is explained, and a cancelled one is not an error', async () => {
    jest
      .mocked(NativeWallet.addPassFromUrl)
      .mockRejectedValueOnce(failure('INVALID_PASS'))
      .mockRejectedValueOnce(failure('USER_CANCELLED'));
    await launchApp(await venue.member(), '/account');
    await press('Add to wallet');
    await screen.findByText(/^Wallet could not add this card/);
    await press('Add to wallet');
    await screen.findByRole('button', { name: 'Add to wallet', disabled: false });
    expect(screen.queryByText(/in Wallet|could not/)).toBeNull();
  });
} else {
  Object.assign(File, {
    downloadFileAsync: async (url: string, file: File, { headers }: any) =>
      file.write(await download(url, headers)),
  });
  Object.defineProperty(File.prototype, 'contentUri', {
    get() {
      return `content:${this.uri}`;
    },
  });

  test('the card is opened in a wallet app, and its file goes at sign-out', async () => {
    jest.mocked(startActivityAsync).mockResolvedValue({ resultCode: 0 });
    const member = await venue.member();
    await launchApp(member, '/account');
    await press('Add to wallet');
    await screen.findByRole('button', { name: 'Add to wallet', disabled: false });

    const [action, { data, ...intent }] = jest.mocked(startActivityAsync).mock.lastCall as any;
    expect([action, intent]).toEqual([
      'android.intent.action.VIEW',
      { type: 'application/vnd.apple.pkpass', flags: 1 },
    ]);
    const uri = data.replace(/^content:/, '');
    expect(passField(files.get(uri)!.bytes, 'serialNumber')).toBe(member.id);

    await press('Sign out');
    await screen.findByRole('heading', { name: 'Sign in' });
    expect(files.has(uri)).toBe(false);
  });

  test('a phone with no wallet app is told so', async () => {
    jest.mocked(startActivityAsync).mockRejectedValue(new Error('ActivityNotFoundException'));
    await launchApp(await venue.member(), '/account');
    await press('Add to wallet');
    await screen.findByText(/^No app on this phone opens wallet cards/);
  });
}
