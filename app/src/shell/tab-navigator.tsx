import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { provideDeferredFocus } from '../core/deferred-focus';
import type { TabParams } from '../core/navigation';
import { MonthlyCheckIn } from '../features/check-ins/monthly-check-in';
import { usePush } from '../features/notifications/use-push';
import { useOfflineBookings } from '../features/schedule/use-offline-bookings';
import { useIsWide } from '../ui/theme';
import type { Tab } from './screen-table';
import { BottomTabBar } from './tab-bars';

const Tabs = createBottomTabNavigator<TabParams>();

/** A browser's Back retraces every tab. Android's returns to the first tab and then leaves the app. */
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

/** Mounted for as long as a set-up account is signed in, so it also hosts the work that runs in the background. */
export function TabNavigator({ tabs }: { tabs: Tab[] }): ReactNode {
  const isWide = useIsWide();
  usePush();
  useOfflineBookings();
  return (
    <>
      <Tabs.Navigator
        backBehavior={BACK_BEHAVIOR}
        screenOptions={{ headerShown: false }}
        screenLayout={provideDeferredFocus}
        tabBar={({ state, navigation }) =>
          !isWide && (
            <BottomTabBar
              tabs={tabs}
              activeName={state.routeNames[state.index]}
              onSelect={(name) => navigation.navigate(name)}
            />
          )
        }
      >
        {tabs.map(({ name, component }) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
      <MonthlyCheckIn />
    </>
  );
}
