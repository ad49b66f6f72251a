import { createContext } from 'react';
import type { HostInstance } from 'react-native';

/** Scrolls the nearest `Keyboard.ScrollView` to a control. A no-op in browsers, where `focus()` scrolls by itself. */
export const ScrollIntoViewContext = createContext<(control: HostInstance | null) => void>(() => undefined);
