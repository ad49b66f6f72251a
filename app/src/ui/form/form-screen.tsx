import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useAppNavigation } from '../../core/navigation';
import { ConfirmSheet } from '../confirm-sheet';
import { QueryView } from '../query-view';
import { Screen, type FrameProps } from '../screen';
import { Text } from '../text';
import { SubmitButton } from './submit-button';
import type { FormStatus } from './use-schema-form';

/** Asks before the user leaves the screen with unsaved input. */
export function DiscardGuard({ isActive }: { isActive: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  const discard = (): void => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };
  return (
    <ConfirmSheet
      title="Discard your changes?"
      keepLabel="Keep editing"
      action={{ label: 'Discard', onPress: discard }}
      onClose={() => setBlockedAction(null)}
    >
      <Text>What you entered here has not been saved.</Text>
    </ConfirmSheet>
  );
}

interface FormScreenProps extends FrameProps {
  form: FormStatus;
  submitLabel: string;
}

export function FormScreen({ form, submitLabel, children, ...props }: FormScreenProps): ReactNode {
  return (
    <Screen width="form" footer={<SubmitButton form={form} label={submitLabel} />} {...props}>
      {children}
      <DiscardGuard isActive={form.hasUnsavedChanges && !props.isRoot} />
    </Screen>
  );
}

interface LoadedScreenProps<Data> extends Pick<FrameProps, 'title' | 'isRoot'> {
  query: UseQueryResult<Data>;
  /** For data that the form shows but does not save. */
  acceptsCachedData?: boolean;
  /** Renders the whole screen. */
  children: (data: Data) => ReactNode;
}

/** For a form that starts from server data. It waits for a fresh copy, so that saving cannot restore cached values. */
export function LoadedScreen<Data>({
  query,
  acceptsCachedData,
  children,
  ...frame
}: LoadedScreenProps<Data>): ReactNode {
  const { data, isFetchedAfterMount, isPaused } = query;
  const [wasReady, setWasReady] = useState(false);
  if (!wasReady && data !== undefined && (acceptsCachedData || isFetchedAfterMount || isPaused)) setWasReady(true);
  if (wasReady && data !== undefined) return children(data);
  return (
    <Screen {...frame} width="form">
      <QueryView query={{ ...query, data: undefined }}>{children}</QueryView>
    </Screen>
  );
}
