import { PASS_FILE_NAME, walletRoutes } from '@loyalty/domain/api/wallet';
import type { AppDispatch } from '@/store';
import { callServer } from './http';

// The browser's version. The phones' are the .ios and .android twins.

/** Resolves with a confirmation, if there is one to show. Rejects with a Failure. */
export async function addToWallet(dispatch: AppDispatch): Promise<string | undefined> {
  // A refused file's reason cannot be read, so this call goes first and fails in its place.
  await dispatch(callServer({ url: walletRoutes.identity.path }));
  const pass = await dispatch(
    callServer<Blob>({ url: walletRoutes.pass.path, responseType: 'blob' }),
  );
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(pass),
    download: PASS_FILE_NAME,
  });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
  return 'Your card is downloaded. Open it on your phone to add it.';
}

export function forgetPass(): void {}
