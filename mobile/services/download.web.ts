import { MINUTE_MS } from '@loyalty/domain/calendar';
import type { AppDispatch } from '@/store';
import type { Download } from './download.types';
import { callServer } from './http';

/** A link cannot carry the sign-in, so the file is fetched and then saved. Rejects with a Failure. */
export async function downloadFile(dispatch: AppDispatch, { path, fileName }: Download) {
  const file = await dispatch(
    callServer<Blob>({ url: path, responseType: 'blob', timeout: 10 * MINUTE_MS }),
  );
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}
