import { Text } from '@/components/ui/text';

/** A code to read aloud or copy. Screen readers spell it out. */
export function LargeCode({ code, testID }: { code: string; testID: string }) {
  return (
    <Text
      selectable
      testID={testID}
      accessibilityLabel={[...code].join(' ')}
      maxFontSizeMultiplier={1.3}
      size="2xl"
      className="rounded-lg bg-primary-50 py-3 text-center font-bold tracking-widest text-primary-700"
    >
      {code}
    </Text>
  );
}
