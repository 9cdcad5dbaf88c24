import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FreeDaysScreen } from '../features/agenda';
import { ChangePasswordScreen, ForgotPasswordScreen, SignInScreen } from '../features/auth';
import { CommitmentEditorScreen } from '../features/commitments';
import { RecordPaymentScreen, StatementScreen, UnpaidToursScreen } from '../features/earnings';
import { ExportScreen } from '../features/export';
import { ImportScreen } from '../features/import';
import { OperatorEditorScreen, OperatorsScreen } from '../features/operators';
import { PhotoEditorScreen, PhotoViewerScreen } from '../features/photos';
import { RemindersScreen } from '../features/reminders';
import { ReviewEditorScreen } from '../features/reviews';
import { SearchScreen } from '../features/search';
import {
  CurrencyScreen,
  DeleteAccountScreen,
  RecentlyDeletedScreen,
  StatementDetailsScreen,
} from '../features/settings';
import { TemplateEditorScreen, TemplatePickerScreen, TemplatesScreen } from '../features/templates';
import { TourEditorScreen } from '../features/tours';
import type { RouteParams } from '../shared/navigation/routes';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<RouteParams>();

/** Each screen draws its own header. */
const SCREEN_OPTIONS = { headerShown: false };

export function SignedOutStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    </Stack.Navigator>
  );
}

/** `getComponent` leaves a screen's modules unevaluated until it is first opened. */
export function SignedInStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Main" component={MainTabs} />
      <Stack.Screen name="TourEditor" getComponent={() => TourEditorScreen} />
      <Stack.Screen name="CommitmentEditor" getComponent={() => CommitmentEditorScreen} />
      <Stack.Screen name="TemplatePicker" getComponent={() => TemplatePickerScreen} />
      <Stack.Screen name="Templates" getComponent={() => TemplatesScreen} />
      <Stack.Screen name="TemplateEditor" getComponent={() => TemplateEditorScreen} />
      <Stack.Screen name="Operators" getComponent={() => OperatorsScreen} />
      <Stack.Screen name="OperatorEditor" getComponent={() => OperatorEditorScreen} />
      <Stack.Screen name="FreeDays" getComponent={() => FreeDaysScreen} />
      <Stack.Screen name="Search" getComponent={() => SearchScreen} />
      <Stack.Screen name="UnpaidTours" getComponent={() => UnpaidToursScreen} />
      <Stack.Screen name="RecordPayment" getComponent={() => RecordPaymentScreen} />
      <Stack.Screen name="Statement" getComponent={() => StatementScreen} />
      <Stack.Screen name="ReviewEditor" getComponent={() => ReviewEditorScreen} />
      <Stack.Screen name="PhotoViewer" getComponent={() => PhotoViewerScreen} />
      <Stack.Screen name="PhotoEditor" getComponent={() => PhotoEditorScreen} />
      <Stack.Screen name="Currency" getComponent={() => CurrencyScreen} />
      <Stack.Screen name="StatementDetails" getComponent={() => StatementDetailsScreen} />
      <Stack.Screen name="Reminders" getComponent={() => RemindersScreen} />
      <Stack.Screen name="RecentlyDeleted" getComponent={() => RecentlyDeletedScreen} />
      <Stack.Screen name="Import" getComponent={() => ImportScreen} />
      <Stack.Screen name="Export" getComponent={() => ExportScreen} />
      <Stack.Screen name="ChangePassword" getComponent={() => ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
      <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
      <Stack.Screen name="ForgotPassword" getComponent={() => ForgotPasswordScreen} />
    </Stack.Navigator>
  );
}
