import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppNavigation } from '../core/navigation';
import { refreshApiQueries } from '../core/queries';
import { Keyboard } from '../platform/keyboard';
import { IconButton } from './button';
import { Row, Stack } from './layout';
import { OfflineBanner } from './offline-banner';
import { Heading, Hint } from './text';
import { useColors, useIsWide } from './theme';
import { usePullToRefresh } from './use-pull-to-refresh';

/** A longer title would take several lines of a phone's screen at the large size. */
const MAX_LARGE_TITLE_LENGTH = 20;
const MAX_WIDTHS = { form: 544, readable: 744, full: 1280 };

export interface FrameProps {
  title: string;
  subtitle?: string;
  /** A tab or a first screen: a large title and no Back button. */
  isRoot?: boolean;
  width?: keyof typeof MAX_WIDTHS;
  headerActions?: ReactNode;
  /** Stays at the bottom, above the keyboard and the home bar. */
  footer?: ReactNode;
  children: ReactNode;
}

function Header({ title, subtitle, isRoot, headerActions }: FrameProps): ReactNode {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  const rootVariant = isWide || title.length <= MAX_LARGE_TITLE_LENGTH ? 'title' : 'heading';
  const stackVariant = isWide ? 'heading' : 'subheading';
  return (
    <Row gap={isRoot ? 12 : 0} style={[styles.header, !isRoot && styles.headerWithBack]}>
      {!isRoot && <IconButton label="Back" icon="back" onPress={() => navigation.goBack()} />}
      <Stack gap={0} isFlexible>
        <Heading level={1} variant={isRoot ? rootVariant : stackVariant} numberOfLines={isRoot ? 3 : 1}>
          {title}
        </Heading>
        {subtitle ? <Hint>{subtitle}</Hint> : null}
      </Stack>
      {headerActions}
    </Row>
  );
}

function useColumnStyle(width: FrameProps['width'] = 'readable'): ViewStyle {
  return { width: '100%', maxWidth: MAX_WIDTHS[width], alignSelf: 'center', paddingHorizontal: useIsWide() ? 32 : 16 };
}

function Frame(props: FrameProps): ReactNode {
  const { width, footer, children } = props;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const columnStyle = useColumnStyle(width);
  const paddingTop = insets.top + (useIsWide() ? 24 : 12);
  // In a browser the other tabs stay mounted behind this one, where Tab would reach their controls.
  const inertProps = useIsFocused() ? {} : { inert: true };
  return (
    <Keyboard.AvoidingView
      role="main"
      {...inertProps}
      style={{
        flex: 1,
        backgroundColor: colors.canvas,
        paddingTop,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <Stack gap={8} style={[columnStyle, styles.top]}>
        <Header {...props} />
        <OfflineBanner />
      </Stack>
      {children}
      {footer ? (
        <View
          style={[
            styles.footer,
            { backgroundColor: colors.surface, borderColor: colors.hairline, paddingBottom: insets.bottom + 12 },
          ]}
        >
          <Stack gap={8} style={columnStyle}>
            {footer}
          </Stack>
        </View>
      ) : null}
    </Keyboard.AvoidingView>
  );
}

/** A screen whose content scrolls. Unless it is a form, it refreshes when pulled. */
export function Screen({ children, ...props }: FrameProps): ReactNode {
  const queryClient = useQueryClient();
  const refreshControl = usePullToRefresh(() => refreshApiQueries(queryClient));
  return (
    <Frame {...props}>
      <ScrollArea
        style={useColumnStyle(props.width)}
        refreshControl={props.width === 'form' ? undefined : refreshControl}
      >
        {children}
      </ScrollArea>
    </Frame>
  );
}

/** A screen whose content fills it and scrolls by itself, such as a list. */
export function ListScreen({ children, ...props }: FrameProps): ReactNode {
  return (
    <Frame {...props}>
      <Stack isFlexible style={[useColumnStyle(props.width), styles.listContent]}>
        {children}
      </Stack>
    </Frame>
  );
}

export function ScrollArea({
  style,
  refreshControl,
  children,
}: Pick<ScrollViewProps, 'style' | 'refreshControl' | 'children'>): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + 24;
  return (
    <Keyboard.ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.scrollContent, { paddingBottom }, style]}
    >
      {children}
    </Keyboard.ScrollView>
  );
}

const styles = StyleSheet.create({
  top: { paddingBottom: 8 },
  header: { minHeight: 48 },
  headerWithBack: { marginLeft: -12 },
  footer: { borderTopWidth: 1, paddingTop: 12 },
  listContent: { paddingTop: 4 },
  scrollContent: { gap: 12, paddingTop: 4 },
});
