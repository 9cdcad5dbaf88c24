import { AppText } from '../../../shared/components/AppText';
import { EditorPage } from '../../../shared/components/form/EditorPage';
import { RecordLoader, type EditedRecord } from '../../../shared/components/form/RecordLoader';
import { Section } from '../../../shared/components/layout/Section';
import { useDeleteRecord } from '../../../shared/hooks/useDeleteRecord';
import { useAccount } from '../../../shared/hooks/useServices';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { OperatorFormFields, useOperatorForm } from '../../../shared/operators/operatorForm';
import { assertOperatorUnused, deleteOperator } from '../services/operator.service';

function OperatorEditor({ id, stored }: EditedRecord<'operators'>) {
  const { database } = useAccount();
  const { form, saveOperator } = useOperatorForm(id, stored);
  const confirmAndDelete = useDeleteRecord(
    'operator',
    'Templates that use it will have no default operator.',
    (writer) => deleteOperator(writer, id),
  );

  async function deleteIfUnused() {
    await database.read((reader) => assertOperatorUnused(reader, id));
    return confirmAndDelete();
  }

  return (
    <EditorPage
      title={stored ? 'Edit operator' : 'New operator'}
      form={form}
      onSave={saveOperator}
      onDelete={stored && deleteIfUnused}
    >
      <Section>
        <OperatorFormFields form={form} />
      </Section>
      <AppText isMuted>This pay is the default for new tours. Existing tours keep theirs.</AppText>
    </EditorPage>
  );
}

export function OperatorEditorScreen({ route }: ScreenProps<'OperatorEditor'>) {
  return (
    <RecordLoader table="operators" id={route.params?.id}>
      {(record) => <OperatorEditor {...record} />}
    </RecordLoader>
  );
}
