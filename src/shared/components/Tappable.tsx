import type { ReactNode } from 'react';
import { Platform, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface TappableProps extends Pick<
  ViewProps,
  'role' | 'testID' | 'aria-label' | 'aria-checked' | 'aria-selected' | 'aria-busy'
> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
  children: ReactNode;
}

/** The base of every pressable surface: a button by default, with the platform's press feedback. */
export function Tappable({ role = 'button', onPress, children, ...props }: TappableProps) {
  // In a browser the space bar presses only buttons, but keyboard users expect it on toggles too.
  function pressOnSpace(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  }
  const keyboardProps = Platform.OS === 'web' && role !== 'button' && { onKeyDown: pressOnSpace };

  return (
    <TouchableRipple borderless {...props} {...keyboardProps} role={role} onPress={() => onPress()}>
      <>{children}</>
    </TouchableRipple>
  );
}
