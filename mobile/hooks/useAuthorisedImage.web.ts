import { useEffect, useState } from 'react';
import type { ImageURISource } from 'react-native';
import { callServer } from '@/services/http';
import { useAppDispatch } from './useStore';

/** A browser sends no header for an image, so the picture is fetched and shown from memory. */
export function useAuthorisedImage(path: string | null | undefined): ImageURISource | undefined {
  const dispatch = useAppDispatch();
  const [loaded, setLoaded] = useState<{ path: string; uri: string }>();

  useEffect(() => {
    if (!path) return;
    const request = new AbortController();
    let uri = '';
    dispatch(callServer<Blob>({ url: path, responseType: 'blob', signal: request.signal })).then(
      (picture) => {
        uri = URL.createObjectURL(picture);
        setLoaded({ path, uri });
      },
      () => setLoaded(undefined),
    );
    return () => {
      request.abort();
      URL.revokeObjectURL(uri);
    };
  }, [dispatch, path]);

  return loaded && loaded.path === path ? { uri: loaded.uri } : undefined;
}
