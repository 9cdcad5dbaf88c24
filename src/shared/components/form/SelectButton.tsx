import { useColors } from '../../design/theme';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { ColorDot } from '../ColorDot';
import { Tappable } from '../Tappable';
import { useInputStyles } from './inputStyles';

interface SelectButtonProps {
  label: string;
  text: string;
  isPlaceholder?: boolean;
  swatch?: string;
  onPress: () => void;
}

/** Shows a field's value, and opens its picker. */
export function SelectButton({ label, text, isPlaceholder, swatch, onPress }: SelectButtonProps) {
  const colors = useColors();
  const styles = useInputStyles();
  return (
    <Tappable aria-label={`${label}: ${text}`} onPress={onPress} style={[styles.box, styles.line]}>
      {swatch !== undefined && <ColorDot color={swatch} size={16} />}
      <AppText
        variant="input"
        style={[styles.text, isPlaceholder && { color: colors.secondaryText }]}
      >
        {text}
      </AppText>
      <AppIcon name="menu-down" />
    </Tappable>
  );
}
