import { DarkTheme, DefaultTheme, NavigationContainer, type ParamListBase, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentProps, type ComponentType, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { provideDeferredFocus } from '../core/deferred-focus';
import { useColors } from '../ui/theme';
import { createLinkProps } from './links';
import type { ScreenTable, Tab } from './screen-table';

const Stack = createNativeStackNavigator<ParamListBase>();

interface StackNavigatorProps {
  screens: ScreenTable;
  tabs?: Tab[];
  layout?: ComponentProps<typeof Stack.Navigator>['layout'];
}

function useNavigationTheme(): Theme {
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: useColors().canvas } };
}

function formatDocumentTitle(options?: { title?: string }): string {
  return [...new Set([options?.title, 'Dental Shifts'])].filter(Boolean).join(' · ');
}

/** `screens` and `tabs` are read once. Change the `key` to change them. */
export function StackNavigator({ screens, tabs = [], layout }: StackNavigatorProps): ReactNode {
  const [linkProps] = useState(() => createLinkProps(screens, tabs));
  return (
    <NavigationContainer {...linkProps} theme={useNavigationTheme()} documentTitle={{ formatter: formatDocumentTitle }}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={provideDeferredFocus} layout={layout}>
        {Object.entries(screens).map(([name, [, component]]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType<object>} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
