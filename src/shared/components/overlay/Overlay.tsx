import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Modal, Platform } from 'react-native';
import { Portal } from 'react-native-paper';

interface OverlayProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A portal, because iOS cannot present a camera or share sheet while a native modal is closing. */
function PhoneOverlay({ onDismiss, children }: OverlayProps) {
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);
  return <Portal>{children}</Portal>;
}

/** A modal, which traps keyboard focus and closes on Escape. */
function BrowserOverlay({ label, onDismiss, children }: OverlayProps) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}

/** Renders above the whole app until it is dismissed or the screen changes. */
export function Overlay(props: OverlayProps) {
  const navigation = useContext(NavigationContainerRefContext);
  const { onDismiss } = props;
  useEffect(() => navigation?.addListener('state', () => onDismiss()), [navigation, onDismiss]);
  return Platform.OS === 'web' ? <BrowserOverlay {...props} /> : <PhoneOverlay {...props} />;
}
