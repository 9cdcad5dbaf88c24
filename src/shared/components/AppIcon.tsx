import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useColors } from '../design/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon. The control around it carries the accessible name. */
export function AppIcon({ name, size = 22, color }: AppIconProps) {
  const colors = useColors();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.secondaryText}
    />
  );
}
