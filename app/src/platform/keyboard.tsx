import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, type FocusEvent, type HostInstance, type ScrollViewProps, type ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardEvents, KeyboardProvider } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollIntoViewContext } from './scroll-into-view';
import type { KeyboardComponents } from './types';

/** Space for the label above a control and for its error below. */
const CONTROL_MARGIN = 48;

function AvoidingView(props: ViewProps): ReactNode {
  // The content already pads itself by the bottom inset, which the keyboard's height includes.
  const bottomInset = useSafeAreaInsets().bottom;
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} {...props} />;
}

/** The shortest scroll distance that shows the control, or that fills the viewport with one that is taller. */
function measureScrollDistance(control: HostInstance, viewport: HostInstance, bottomInset: number): number {
  const controlBounds = control.getBoundingClientRect();
  const viewportBounds = viewport.getBoundingClientRect();
  const topAlignedDistance = controlBounds.top - CONTROL_MARGIN - viewportBounds.top;
  const bottomAlignedDistance = controlBounds.bottom + CONTROL_MARGIN + bottomInset - viewportBounds.bottom;
  if (topAlignedDistance > 0 && bottomAlignedDistance > 0) return Math.min(topAlignedDistance, bottomAlignedDistance);
  if (topAlignedDistance < 0 && bottomAlignedDistance < 0) return Math.max(topAlignedDistance, bottomAlignedDistance);
  return 0;
}

/**
 * The library's `KeyboardAwareScrollView` assumes a fixed frame that the keyboard overlaps. Inside `AvoidingView` the
 * frame shrinks or moves instead, so that component would scroll and pad by the keyboard's height a second time.
 */
function FieldScrollView(props: ScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const focusedControlRef = useRef<HostInstance>(null);
  const bottomInset = useSafeAreaInsets().bottom;

  const scrollIntoView = useCallback(
    (control: HostInstance | null) => {
      const viewport = scrollViewRef.current?.getNativeScrollRef();
      if (!control || !viewport) return;
      const distance = measureScrollDistance(control, viewport, bottomInset);
      if (distance !== 0) scrollViewRef.current?.scrollTo({ y: viewport.scrollTop + distance });
    },
    [bottomInset],
  );

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => scrollIntoView(focusedControlRef.current));
    return () => subscription.remove();
  }, [scrollIntoView]);

  function handleFocus(event: FocusEvent): void {
    // React events bubble out of a modal, and the screen behind a sheet must not scroll to the sheet's field.
    event.stopPropagation();
    focusedControlRef.current = event.target;
  }

  function handleBlur(event: FocusEvent): void {
    if (focusedControlRef.current === event.target) focusedControlRef.current = null;
  }

  return (
    <ScrollIntoViewContext value={scrollIntoView}>
      <ScrollView {...props} ref={scrollViewRef} onFocus={handleFocus} onBlur={handleBlur} />
    </ScrollIntoViewContext>
  );
}

export const Keyboard: KeyboardComponents = {
  Provider: KeyboardProvider as KeyboardComponents['Provider'],
  AvoidingView,
  ScrollView: FieldScrollView,
};
