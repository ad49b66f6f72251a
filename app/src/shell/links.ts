import { APP_SCHEME } from '@dental-shifts/domain/calendar/api';
import { getStateFromPath, type InitialState, type LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '../core/navigation';
import { environment } from '../platform/environment';
import type { ScreenTable, Tab } from './screen-table';

type Linking = LinkingOptions<StackParams>;

/** A link that matched no screen, such as one to a shift while signed out. It opens after signing in. */
let deferredPath: string | null = null;

export function createLinking(screens: ScreenTable, tabs: Tab[]): Linking {
  const stackPaths = Object.fromEntries(Object.entries(screens).map(([name, [path]]) => [name, path]));
  const tabPaths = Object.fromEntries(tabs.map(({ name, path }) => [name, path]));
  return {
    prefixes: [`${APP_SCHEME}://`, environment.apiUrl],
    // With the home screen beneath every linked screen, Back always has somewhere to go.
    config: {
      initialRouteName: Object.keys(screens)[0] as keyof StackParams,
      screens: tabs.length > 0 ? { ...stackPaths, Tabs: { screens: tabPaths } } : stackPaths,
    },
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      if (!state) deferredPath = path;
      return state;
    },
  };
}

export function takeDeferredState({ config }: Linking): InitialState | undefined {
  const state = deferredPath === null ? undefined : getStateFromPath(deferredPath, config);
  deferredPath = null;
  return state;
}
