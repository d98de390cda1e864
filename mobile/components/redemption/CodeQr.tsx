import { lazy, memo, Suspense, type ComponentType } from 'react';
import { View } from 'react-native';
import type { QRCodeProps } from 'react-native-qrcode-svg';

const SIZE = 200;

/** The library is large, so it loads on demand. Should that fail, the six characters still serve. */
export const loadQrCode = (): Promise<{
  default: ComponentType<QRCodeProps>;
}> => import('react-native-qrcode-svg').catch(() => ({ default: () => null }));

const QrCode = lazy(loadQrCode);

export const CodeQr = memo(function CodeQr({ code }: { code: string }) {
  return (
    <View
      accessible
      role="img"
      aria-label="QR code for staff to scan"
      className="my-3"
      style={{ width: SIZE, height: SIZE }}
    >
      <Suspense>
        <QrCode testID="qr" value={code} size={SIZE} />
      </Suspense>
    </View>
  );
});
