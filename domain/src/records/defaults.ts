import { DEFAULT_TOUR_COLOR } from '../palette';
import type { OperatorFields, SettingsFields, Template, TourFields } from './types';

export const DEFAULT_SETTINGS: SettingsFields = {
  currency: 'EUR',
  weekStart: 'mon',
  guideName: '',
  paymentDetails: '',
};

/** The `payment` part of a tour for which nothing was received. */
export const NO_PAYMENT = {
  amountReceived: 0,
  expensesRepaid: 0,
  tips: 0,
  lastPaidOn: null,
} satisfies Partial<TourFields>;

export const DEFAULT_TOUR_FIELDS: Omit<TourFields, 'date'> = {
  title: '',
  meetingTime: '09:00',
  operatorId: '',
  meetingPoint: '',
  notes: '',
  seriesId: null,
  payType: 'fixed',
  payRate: 0,
  participants: 0,
  durationMin: 120,
  bookingStatus: 'confirmed',
  cancellationFee: 0,
  expenses: 0,
  color: DEFAULT_TOUR_COLOR,
  templateId: null,
  ...NO_PAYMENT,
};

/** Returns the fields that a tour copies from its template, apart from the operator. */
export function getTemplateTourFields(template: Template) {
  const { id, name, color, durationMin, meetingPoint, payType, payRate, notes } = template;
  return { templateId: id, title: name, color, durationMin, meetingPoint, payType, payRate, notes };
}

export function getOperatorPay(operator: OperatorFields): Pick<TourFields, 'payType' | 'payRate'> {
  return { payType: operator.defaultPayType, payRate: operator.defaultPayRate };
}
