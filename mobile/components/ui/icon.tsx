import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { cssInterop } from 'nativewind';

cssInterop(MaterialIcons, { className: 'style' });

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  /** A text colour. */
  className?: string;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 24, className = 'text-typography-500' }: IconProps) {
  return <MaterialIcons aria-hidden name={name} size={size} className={className} />;
}
