import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { RouteParams } from '../shared/navigation/routes';

/** Addresses make the browser's Back and Reload work. None may begin like one of the API's paths. */
const BROWSER_ONLY = { enabled: Platform.OS === 'web', prefixes: [] };

export const SIGNED_OUT_LINKING: LinkingOptions<RouteParams> = {
  ...BROWSER_ONLY,
  config: {
    initialRouteName: 'SignIn',
    screens: { SignIn: '', ForgotPassword: 'forgot-password' },
  },
};

export const SIGNED_IN_LINKING: LinkingOptions<RouteParams> = {
  ...BROWSER_ONLY,
  config: {
    initialRouteName: 'Main',
    screens: {
      Main: {
        screens: {
          Agenda: '',
          Earnings: 'earnings',
          ReviewsAndPhotos: 'reviews',
          Settings: 'settings',
        },
      },
      SignIn: 'session',
      ForgotPassword: 'session/password',
      TourEditor: 'tour',
      CommitmentEditor: 'commitment',
      TemplatePicker: 'from-template',
      Templates: 'templates',
      TemplateEditor: 'template',
      Operators: 'operators',
      OperatorEditor: 'operator',
      FreeDays: 'free-days',
      Search: 'search',
      UnpaidTours: 'unpaid/:operatorId',
      RecordPayment: 'payment/:operatorId',
      Statement: 'statement/:operatorId',
      ReviewEditor: 'review',
      PhotoViewer: 'photo/:id',
      PhotoEditor: 'photo/:id/details',
      Currency: 'settings/currency',
      StatementDetails: 'settings/details',
      RecentlyDeleted: 'settings/deleted',
      Import: 'settings/import',
      Export: 'settings/export',
      ChangePassword: 'settings/password',
      DeleteAccount: 'settings/delete-account',
    },
  },
};
