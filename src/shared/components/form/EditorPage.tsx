import { useFormState, type FieldValues } from 'react-hook-form';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../design/tokens';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../navigation/routes';
import { ActionButton } from '../ActionButton';
import { BottomBar } from '../layout/BottomBar';
import { Page, type PageProps } from '../layout/Page';
import { COLUMN_STYLE } from '../layout/useContentStyle';
import { useDiscardGuard, type EditorOutcome } from './useDiscardGuard';
import { InvalidRowsContext, useErrorScroll } from './useErrorScroll';
import { useSubmit, type SchemaForm } from './useSchemaForm';

/** Long enough for the errors of a failed submit to be laid out. */
const ERROR_LAYOUT_DELAY_MS = 80;

interface EditorPageProps<Values extends FieldValues, Output> extends PageProps {
  form: SchemaForm<Values, Output>;
  onSave: (output: Output) => Promise<EditorOutcome>;
  onDelete?: () => Promise<EditorOutcome>;
}

/** The frame of every editor: scrolling fields, Delete, and a pinned bar with Cancel and Save. */
export function EditorPage<Values extends FieldValues, Output>({
  form,
  onSave,
  onDelete,
  children,
  ...pageProps
}: EditorPageProps<Values, Output>) {
  const navigation = useAppNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const finishWith = useDiscardGuard(isDirty);
  const { scrollRef, contentRef, invalidRows, scrollToFirstError } = useErrorScroll();
  const { runAction } = useAction('Couldn’t delete. Try again.');
  const { submitForm, isSubmitting, failure } = useSubmit(
    form,
    (output) => finishWith(() => onSave(output)),
    () => setTimeout(scrollToFirstError, ERROR_LAYOUT_DELAY_MS),
  );

  return (
    <Page {...pageProps}>
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <InvalidRowsContext value={invalidRows}>{children}</InvalidRowsContext>
          {onDelete && (
            <ActionButton
              label="Delete"
              icon="trash-can-outline"
              variant="danger"
              onPress={() => runAction(() => finishWith(onDelete))}
            />
          )}
        </View>
      </ScrollView>
      <BottomBar
        label="Save"
        onPress={submitForm}
        isBusy={isSubmitting}
        failure={failure}
        onCancel={() => navigation.goBack()}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN_STYLE, gap: spacing.md, padding: spacing.lg },
});
