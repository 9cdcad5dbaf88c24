import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AgendaScreen } from '../features/agenda';
import { EarningsScreen } from '../features/earnings';
import { useReminderSync } from '../features/reminders';
import { SettingsScreen } from '../features/settings';
import type { MainTabParams } from '../shared/navigation/routes';
import { MainTabBar } from './MainTabBar';
import { ReviewsAndPhotosScreen } from './ReviewsAndPhotosScreen';

const Tabs = createBottomTabNavigator<MainTabParams>();

export function MainTabs() {
  useReminderSync();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <MainTabBar {...props} />}
    >
      <Tabs.Screen name="Agenda" component={AgendaScreen} />
      <Tabs.Screen name="Earnings" getComponent={() => EarningsScreen} />
      <Tabs.Screen name="ReviewsAndPhotos" getComponent={() => ReviewsAndPhotosScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}
