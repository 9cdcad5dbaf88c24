export { AgendaScreen } from './screens/AgendaScreen';
export { FreeDaysScreen } from './screens/FreeDaysScreen';
