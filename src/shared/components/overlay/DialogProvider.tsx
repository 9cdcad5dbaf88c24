import { createContext, useCallback, useState, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { radius, spacing } from '../../design/tokens';
import { useRequiredContext } from '../../hooks/useServices';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { Overlay } from './Overlay';

interface Question<Answer extends string> {
  title: string;
  message: string;
  /** The button labels. */
  answers: readonly Answer[];
  isDestructive?: boolean;
  cancelLabel?: string;
}

/** Resolves to the chosen answer, or to null when the dialog is cancelled. */
type AskQuestion = <const Answer extends string>(
  question: Question<Answer>,
) => Promise<Answer | null>;

interface OpenQuestion extends Question<string> {
  resolve: (answerIndex: number) => void;
}

const CANCEL_INDEX = -1;

const DialogContext = createContext<AskQuestion | null>(null);

export const useAskQuestion = () => useRequiredContext(DialogContext, 'DialogContext');

export function DialogProvider({ children }: PropsWithChildren) {
  const [openQuestion, setOpenQuestion] = useState<OpenQuestion | null>(null);

  const askQuestion: AskQuestion = useCallback(async (question) => {
    const answerIndex = await new Promise<number>((resolve) =>
      setOpenQuestion((previous) => {
        if (previous?.resolve !== resolve) previous?.resolve(CANCEL_INDEX);
        return { ...question, resolve };
      }),
    );
    return question.answers[answerIndex] ?? null;
  }, []);

  function closeWith(answerIndex: number) {
    openQuestion?.resolve(answerIndex);
    setOpenQuestion(null);
  }
  const cancelQuestion = () => closeWith(CANCEL_INDEX);

  return (
    <DialogContext value={askQuestion}>
      {children}
      {openQuestion && (
        <Overlay label={openQuestion.title} onDismiss={cancelQuestion}>
          <Dialog visible onDismiss={cancelQuestion} style={styles.dialog}>
            <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
              <AppText role="heading" variant="pageTitle">
                {openQuestion.title}
              </AppText>
              <AppText style={styles.message}>{openQuestion.message}</AppText>
              {openQuestion.answers.map((answer, index) => (
                <ActionButton
                  key={answer}
                  label={answer}
                  variant={openQuestion.isDestructive ? 'danger' : 'filled'}
                  onPress={() => closeWith(index)}
                />
              ))}
              <ActionButton
                label={openQuestion.cancelLabel ?? 'Cancel'}
                variant="text"
                onPress={cancelQuestion}
              />
            </ScrollView>
          </Dialog>
        </Overlay>
      )}
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: radius.group,
  },
  scroll: { marginTop: 0 },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  message: { marginBottom: spacing.sm },
});
