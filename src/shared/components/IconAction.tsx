import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, sizes } from '../design/tokens';
import { AppIcon, type IconName } from './AppIcon';
import { Tappable } from './Tappable';

export interface IconActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function IconAction({ icon, label, onPress, color, style }: IconActionProps) {
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.button, style]}>
      <AppIcon name={icon} size={24} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
