import { Image } from 'react-native';
import { Card } from '@/components/ui/card';
import { useAuthorisedImage } from '@/hooks/useAuthorisedImage';

export function ClaimPhoto({ imagePath }: { imagePath: string | null }) {
  const source = useAuthorisedImage(imagePath);
  if (!source) return null;
  return (
    <Card tone="muted" className="overflow-hidden p-0">
      <Image
        aria-label="Your photo of the receipt"
        source={source}
        resizeMode="contain"
        style={{ height: 440 }}
      />
    </Card>
  );
}
