import type { ClockTime, Day } from '@guidetally/domain/calendar';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type MainTabParams = {
  Agenda: undefined;
  Earnings: undefined;
  ReviewsAndPhotos: undefined;
  Settings: undefined;
};

/** Every screen and its parameters. Features reach each other only through these. */
export type RouteParams = {
  SignIn: undefined;
  ForgotPassword: undefined;
  Main: NavigatorScreenParams<MainTabParams> | undefined;
  TourEditor:
    | { id?: string; day?: Day; time?: ClockTime; templateId?: string; duplicateOf?: string }
    | undefined;
  CommitmentEditor: { id?: string; day?: Day } | undefined;
  TemplatePicker: { day?: Day } | undefined;
  Templates: undefined;
  TemplateEditor: { id?: string } | undefined;
  Operators: undefined;
  OperatorEditor: { id?: string } | undefined;
  FreeDays: undefined;
  Search: undefined;
  UnpaidTours: { operatorId: string };
  RecordPayment: { operatorId: string };
  Statement: { operatorId: string };
  ReviewEditor: { id?: string; tourId?: string } | undefined;
  PhotoViewer: { id: string; tourId?: string };
  PhotoEditor: { id: string };
  Currency: undefined;
  StatementDetails: undefined;
  Reminders: undefined;
  RecentlyDeleted: undefined;
  Import: undefined;
  Export: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Route extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  Route
>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
