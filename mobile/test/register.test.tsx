import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchApp, press, serveVenue, venue } from './support/app';

serveVenue();

function offer(content: string, size = content.length) {
  const file = new File(Paths.cache, 'sales.csv');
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
