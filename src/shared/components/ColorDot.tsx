import { View } from 'react-native';
import { useColors } from '../design/theme';
import { darkColors } from '../design/tokens';

interface ColorDotProps {
  color: string;
  size: number;
  isHollow?: boolean;
}

/** A swatch. On a dark card it gets a light ring, since the deepest swatches would vanish there. */
export function ColorDot({ color, size, isHollow }: ColorDotProps) {
  const colors = useColors();
  const ring = colors === darkColors && {
    outlineWidth: 1,
    outlineStyle: 'solid' as const,
    outlineColor: colors.outline,
  };
  const fill = isHollow ? { borderWidth: 2, borderColor: color } : { backgroundColor: color };
  return (
    <View
      testID="color-dot"
      style={[{ width: size, height: size, borderRadius: size / 2 }, fill, ring]}
    />
  );
}
