import { APP_SCHEME } from '@dental-shifts/domain/calendar/api';
import {
  getPathFromState,
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
  type NavigationState,
} from '@react-navigation/native';
import { Linking, Platform } from 'react-native';
import { clearDeferredPath, deferPath, getDeferredPath, setCurrentPath } from '../core/deferred-link';
import type { StackParams } from '../core/navigation';
import { consentBrowser } from '../platform/consent-browser';
import { environment } from '../platform/environment';
import type { ScreenTable, Tab } from './screen-table';

type AppLinking = LinkingOptions<StackParams>;
type PathConfig = AppLinking['config'] & { initialRouteName: string };
type LinkedState = ReturnType<typeof getStateFromPath>;

interface LinkProps {
  linking: AppLinking;
  /** Undefined leaves the first screen to the launch URL. */
  initialState: InitialState | undefined;
  onReady: () => void;
  onStateChange: (state: NavigationState | undefined) => void;
}

const SIGN_IN_STATE = { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };

/** Each sign-in, sign-out and finished onboarding creates a navigator. */
let hasMountedNavigator = false;

function createPathConfig(screens: ScreenTable, tabs: Tab[]): PathConfig {
  const stackPaths = Object.fromEntries(Object.entries(screens).map(([name, [path]]) => [name, path]));
  const tabPaths = Object.fromEntries(tabs.map(({ name, path }) => [name, path]));
  return {
    // With the home screen beneath every linked screen, Back always has somewhere to go.
    initialRouteName: Object.keys(screens)[0] as keyof StackParams,
    screens: tabs.length > 0 ? { ...stackPaths, Tabs: { screens: tabPaths } } : stackPaths,
  };
}

/** The tab that a linked screen opens over, such as Settings for `/settings/delegates`. */
function findParentTab(path: string, tabs: Tab[]): Tab | undefined {
  const relativePath = path.replace(/^\//, '');
  return tabs.find((tab) =>
    [`${tab.path}/`, ...(tab.childPaths ?? [])].some((prefix) => relativePath.startsWith(prefix)),
  );
}

function parsePath(path: string, config: PathConfig, tabs: Tab[]): LinkedState {
  const state = getStateFromPath(path, config);
  const parentTab = findParentTab(path, tabs);
  if (!state || !parentTab) return state;
  const tabsRoute = { name: 'Tabs', state: { routes: [{ name: parentTab.name }] } };
  return { ...state, routes: [tabsRoute, ...state.routes.slice(1)] };
}

/**
 * Only the first navigator opens the launch URL. Later ones start at the deferred link or at home,
 * because a phone keeps reporting its launch URL, and a browser's URL and history are the previous account's.
 */
export function createLinkProps(screens: ScreenTable, tabs: Tab[]): LinkProps {
  const isFirstNavigator = !hasMountedNavigator;
  // In a browser, a new link always loads a new page.
  const receivesNewLinks = isFirstNavigator || Platform.OS !== 'web';
  const config = createPathConfig(screens, tabs);
  const isSetUp = tabs.length > 0;
  const homeState = { routes: [{ name: config.initialRouteName }] };

  const linking: AppLinking = {
    prefixes: [`${APP_SCHEME}://`, environment.apiUrl],
    config,
    getInitialURL: () => (isFirstNavigator ? Linking.getInitialURL() : null),
    filter: (url) => !consentBrowser.isAwaitingLink?.(url),
    getStateFromPath(path) {
      setCurrentPath(path);
      const state = parsePath(path, config, tabs);
      if (state) return state;
      if (isSetUp || !receivesNewLinks) return homeState;
      deferPath(path);
      return screens.SignIn ? SIGN_IN_STATE : homeState;
    },
  };

  const deferredPath = isSetUp ? getDeferredPath() : null;
  const deferredState = deferredPath ? parsePath(deferredPath, config, tabs) : undefined;
  return {
    linking,
    initialState: isFirstNavigator ? undefined : (deferredState ?? homeState),
    // React can discard a render, so the links count as opened only once the navigator has mounted.
    onReady() {
      hasMountedNavigator = true;
      if (!isFirstNavigator) setCurrentPath(deferredPath ?? '/');
      if (isSetUp) clearDeferredPath();
    },
    onStateChange: (state) => state && setCurrentPath(getPathFromState(state, config)),
  };
}
