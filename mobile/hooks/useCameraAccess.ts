import { useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

export interface CameraAccess {
  status: 'asking' | 'granted' | 'denied';
  /** False once only the system's settings can change the answer. */
  canAskAgain: boolean;
  /** A browser that has blocked the camera refuses without showing a prompt. */
  wasRefusedAgain: boolean;
  ask: () => void;
}

/** Asks for the camera once, and notices when it is allowed later in the system's settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, request, refresh] = useCameraPermissions();
  const [hasAnswered, setHasAnswered] = useState(false);
  const [wasRefusedAgain, setWasRefusedAgain] = useState(false);
  const hasAsked = useRef(false);

  const needsAsking = permission?.granted === false;
  useEffect(() => {
    if (!needsAsking || hasAsked.current) return;
    hasAsked.current = true;
    void request().finally(() => setHasAnswered(true));
  }, [needsAsking, request]);

  useEffect(() => {
    if (!hasAnswered || !needsAsking) return;
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refresh();
    });
    return () => listener.remove();
  }, [hasAnswered, needsAsking, refresh]);

  return {
    status: permission?.granted ? 'granted' : hasAnswered ? 'denied' : 'asking',
    canAskAgain: permission?.canAskAgain ?? true,
    wasRefusedAgain,
    ask: () => void request().then(({ granted }) => setWasRefusedAgain(!granted)),
  };
}
