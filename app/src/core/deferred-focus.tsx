import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useDeferredValue, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

const DeferredFocusContext = createContext(true);

function DeferredFocusProvider({ children }: PropsWithChildren): ReactNode {
  return <DeferredFocusContext value={useDeferredValue(useIsFocused())}>{children}</DeferredFocusContext>;
}

/** The `screenLayout` of every navigator. */
export function provideDeferredFocus({ children }: PropsWithChildren): ReactElement {
  return <DeferredFocusProvider>{children}</DeferredFocusProvider>;
}

/** Like `useIsFocused`, but the caller renders again after a navigation is painted instead of delaying that paint. */
export function useDeferredIsFocused(): boolean {
  return use(DeferredFocusContext);
}
