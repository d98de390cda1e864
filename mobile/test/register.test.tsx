import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { randomUUID } from 'node:crypto';
import { launchApp, press, serveVenue, venue } from './support/app';

serveVenue();

function offer(content: string, size = content.length) {
  const file = new File(Paths.cache, `${randomUUID()}.csv`);
  file.write(content);
  const assets = [{ name: 'sales.csv', uri: file.uri, size, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  return file;
}

test('a file on the phone is imported, and its copy is not left there', async () => {
  await launchApp(await venue.member({ role: 'manager' }), '/manage/register');
  await screen.findByText('No check has arrived yet');

  offer('', 2 ** 26 + 1);
  await press('Choose a file');
  await screen.findByText(/over the limit of 64 MB/);

  const file = offer('check number,closed at,total\n42,2027-03-02 19:05,48.20');
  await press('Choose a file');
  await screen.findByText('1 added');
  await screen.findByText(/from a plain file/);
  expect(file.exists).toBe(false);
});

test('a refused file is kept for another try, until the manager leaves the screen', async () => {
  await launchApp(await venue.member({ role: 'manager' }), '/manage/register');
  const unknown = offer('guest,phone\nDana,555-0100');
  await press('Choose a file');
  await screen.findByText('sales.csv was not imported');

  const ambiguous = offer('check number,closed at,total\n7,02/01/2027 19:05,48.20');
  await press('Choose a file');
  await screen.findByText('How does this file write dates?');
  expect([unknown.exists, ambiguous.exists]).toEqual([false, true]);
  screen.unmount();
  expect(ambiguous.exists).toBe(false);
});
