import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { IconTile } from '@/components/layout/CardRow';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Heading } from '@/components/ui/heading';
import { Text } from '@/components/ui/text';
import type { CameraAccess } from '@/hooks/useCameraAccess';

interface CameraDeniedProps {
  access: CameraAccess;
  /** Why the camera is needed. */
  reason: string;
  /** The ways to go on without it. */
  children?: ReactNode;
}

export function CameraDenied({ access, reason, children }: CameraDeniedProps) {
  return (
    <Card>
      <IconTile icon="no-photography" tone="warning" />
      <Heading>The camera is off</Heading>
      <Text className="text-typography-700">{reason}</Text>
      {access.canAskAgain ? (
        <Button label="Allow camera" icon="photo-camera" onPress={access.ask} />
      ) : (
        <Button label="Open Settings" icon="settings" onPress={() => Linking.openSettings()} />
      )}
      {access.wasRefusedAgain && access.canAskAgain && (
        <Text role="status" size="sm" tone="warning">
          Still off. Check that this device has a camera, and that its settings allow it here.
        </Text>
      )}
      {children}
    </Card>
  );
}
