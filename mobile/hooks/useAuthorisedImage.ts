import type { ImageURISource } from 'react-native';
import { bearer } from '@/services/http';
import { serverUrl } from '@/services/server-address';
import { selectAccessToken } from '@/store/session';
import { useAppSelector } from './useStore';

/** An Image `source` for a server path that needs the sign-in. */
export function useAuthorisedImage(path: string | null | undefined): ImageURISource | undefined {
  const token = useAppSelector(selectAccessToken);
  return path ? { uri: serverUrl(path), headers: bearer(token) } : undefined;
}
