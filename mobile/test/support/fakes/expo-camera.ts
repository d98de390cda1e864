// CameraView is a bare host element: `fireEvent(view, 'barcodeScanned', { data })` scans a code.
jest.mock('expo-camera', () => {
  const { createElement, useEffect, useImperativeHandle } = jest.requireActual('react');
  const { createPermissionHook } = jest.requireActual('expo-modules-core');
  const { camera, savePicture } = jest.requireActual('../camera');

  const permission = async () => ({
    granted: camera.isAllowed,
    status: camera.isAllowed ? 'granted' : 'denied',
    canAskAgain: camera.canAskAgain,
  });

  function CameraView({ ref, onCameraReady, ...props }: Record<string, any>) {
    useImperativeHandle(ref, () => ({
      takePictureAsync: async () => savePicture('Camera', camera.sees),
    }));
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a camera becomes ready once
    useEffect(() => void onCameraReady?.(), []);
    return createElement('CameraView', { testID: 'camera', ...props });
  }

  return {
    CameraView,
    useCameraPermissions: createPermissionHook({
      getMethod: permission,
      requestMethod: permission,
    }),
  };
});
