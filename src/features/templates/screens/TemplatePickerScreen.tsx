import { BottomBar } from '../../../shared/components/layout/BottomBar';
import { Page } from '../../../shared/components/layout/Page';
import { useInitialDay } from '../../../shared/hooks/useInitialDay';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { TemplateList } from '../components/TemplateList';

export function TemplatePickerScreen({ navigation, route }: ScreenProps<'TemplatePicker'>) {
  const day = useInitialDay(route.params?.day);
  return (
    <Page title="From template">
      <TemplateList
        onPress={(templateId) => navigation.replace('TourEditor', { templateId, day })}
      />
      <BottomBar
        label="Manage templates"
        variant="outlined"
        onPress={() => navigation.navigate('Templates')}
      />
    </Page>
  );
}
