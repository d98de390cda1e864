import { Text, type TextProps } from './text';

const SIZES = { 1: '2xl', 2: 'lg', 3: 'md' } as const;

export function Heading({
  level = 2,
  className = '',
  ...props
}: TextProps & { level?: 1 | 2 | 3 }) {
  return (
    <Text
      role="heading"
      aria-level={level}
      size={SIZES[level]}
      className={`font-bold ${className}`}
      {...props}
    />
  );
}
