import {
  getFocusedRouteNameFromRoute,
  StackActions,
  useNavigation,
  type NavigationState,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWide } from '../ui/theme';
import type { Tab } from './screen-table';
import { Sidebar } from './tab-bars';

interface MainLayoutProps {
  tabs: Tab[];
  state: NavigationState;
  children: ReactNode;
}

/** Wraps the whole stack, so that the sidebar stays while a screen is open over the tabs. */
export function MainLayout({ tabs, state, children }: MainLayoutProps): ReactNode {
  const navigation = useNavigation();
  const activeName = getFocusedRouteNameFromRoute(state.routes[0] ?? {}) ?? tabs[0]?.name;
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      {useIsWide() && (
        <Sidebar
          tabs={tabs}
          activeName={activeName}
          onSelect={(screen) => navigation.dispatch(StackActions.popTo('Tabs', { screen }))}
        />
      )}
      <View style={{ flex: 1 }}>{children}</View>
    </View>
  );
}
