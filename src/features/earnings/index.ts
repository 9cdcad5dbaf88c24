export { EarningsScreen } from './screens/EarningsScreen';
export { RecordPaymentScreen } from './screens/RecordPaymentScreen';
export { StatementScreen } from './screens/StatementScreen';
export { UnpaidToursScreen } from './screens/UnpaidToursScreen';
