export { CurrencyScreen } from './screens/CurrencyScreen';
export { DeleteAccountScreen } from './screens/DeleteAccountScreen';
export { RecentlyDeletedScreen } from './screens/RecentlyDeletedScreen';
export { SettingsScreen } from './screens/SettingsScreen';
export { StatementDetailsScreen } from './screens/StatementDetailsScreen';
