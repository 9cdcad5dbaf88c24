import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { useAskQuestion } from '../overlay/DialogProvider';

/** `cancelled` keeps the editor open, for when the guide backs out of a question. */
export type EditorOutcome = void | 'cancelled';

/** Returns a function that calls `onDiscard` if the guide agrees to lose their changes. */
export function useConfirmDiscard() {
  const askQuestion = useAskQuestion();
  return (onDiscard: () => void) =>
    void askQuestion({
      title: 'Discard changes?',
      message: 'What you changed here hasn’t been saved.',
      answers: ['Discard'],
      isDestructive: true,
      cancelLabel: 'Keep editing',
    }).then((answer) => answer && onDiscard());
}

/**
 * Asks before a screen with unsaved changes is left. The returned function runs the screen's final
 * action and leaves without asking; it ignores presses that land during the closing animation.
 */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isFinished = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leaveScreen = () => navigation.dispatch(data.action);
    if (isFinished.current) leaveScreen();
    else confirmDiscard(leaveScreen);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasChanges) return;
    const askBeforeUnload = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', askBeforeUnload);
    return () => window.removeEventListener('beforeunload', askBeforeUnload);
  }, [hasChanges]);

  return async (finalAction: () => Promise<EditorOutcome>) => {
    if (isFinished.current || (await finalAction()) === 'cancelled') return;
    isFinished.current = true;
    navigation.goBack();
  };
}
