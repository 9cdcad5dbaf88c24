import { AddButton } from '../../../shared/components/AddButton';
import { Page } from '../../../shared/components/layout/Page';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { TemplateList } from '../components/TemplateList';

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>) {
  return (
    <Page title="Templates">
      <TemplateList onPress={(id) => navigation.navigate('TemplateEditor', { id })} />
      <AddButton label="New template" onPress={() => navigation.navigate('TemplateEditor')} />
    </Page>
  );
}
