import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useState, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Keyboard } from '../platform/keyboard';
import { Button, IconButton } from './button';
import { Row, Stack } from './layout';
import { OfflineBanner } from './offline-banner';
import { Heading, Text } from './text';
import { useColors, useIsWide } from './theme';
import { ToastView } from './toast-view';

/** The open sheets, the frontmost last. A modal covers the app, so the frontmost one draws the toast. */
export const useOpenSheets = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

function useIsFrontmostSheet(): boolean {
  const sheetId = useId();
  useEffect(() => {
    useOpenSheets.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () => useOpenSheets.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
  }, [sheetId]);
  return useOpenSheets(({ sheetIds }) => sheetIds.at(-1) === sheetId);
}

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Closing then asks first. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

/** A bottom sheet when narrow and a dialog when wide. It is open while mounted; Escape and Android's Back close it. */
export function Sheet(props: SheetProps): ReactNode {
  // A modal belongs to the window, so it would stay above a screen that a tapped push or a link opens.
  return useIsFocused() && <SheetModal {...props} />;
}

function DiscardPrompt({ onKeep, onDiscard }: { onKeep: () => void; onDiscard: () => void }): ReactNode {
  return (
    <>
      <Text role="alert" isStrong>
        Discard what you entered?
      </Text>
      <Row>
        <Button variant="danger" label="Discard" onPress={onDiscard} />
        <Button label="Keep editing" onPress={onKeep} style={{ flex: 1 }} />
      </Row>
    </>
  );
}

function SheetModal({ title, onClose, footer, hasUnsavedChanges, children }: SheetProps): ReactNode {
  const colors = useColors();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const isFrontmost = useIsFrontmostSheet();
  const [isPrompting, setIsPrompting] = useState(false);
  const requestClose = hasUnsavedChanges ? () => setIsPrompting(true) : onClose;
  const shownFooter = isPrompting ? <DiscardPrompt onKeep={() => setIsPrompting(false)} onDiscard={onClose} /> : footer;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={requestClose}
    >
      <Keyboard.AvoidingView
        style={[
          styles.backdrop,
          {
            backgroundColor: colors.scrim,
            paddingTop: insets.top + 24,
            justifyContent: isWide ? 'center' : 'flex-end',
          },
        ]}
      >
        <Stack
          gap={0}
          onAccessibilityEscape={requestClose}
          style={[
            styles.panel,
            isWide ? [styles.dialog, { marginBottom: insets.bottom + 24 }] : { paddingBottom: insets.bottom },
            { backgroundColor: colors.surface },
          ]}
        >
          <Row isSpread style={styles.header}>
            <Heading variant="heading">{title}</Heading>
            <IconButton label="Close" icon="close" color="muted" onPress={requestClose} />
          </Row>
          <Keyboard.ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <OfflineBanner />
            {children}
          </Keyboard.ScrollView>
          {shownFooter ? <Stack style={styles.content}>{shownFooter}</Stack> : null}
        </Stack>
        <Pressable aria-hidden tabIndex={-1} onPress={requestClose} style={StyleSheet.absoluteFill} />
      </Keyboard.AvoidingView>
      {isFrontmost && <ToastView />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center' },
  // The panel comes before the backdrop's button in the tree, so that it gets the initial focus.
  panel: { zIndex: 1, width: '100%', maxWidth: 640, flexShrink: 1, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  dialog: { maxWidth: 480, padding: 8, borderRadius: 24 },
  header: { paddingLeft: 16, paddingRight: 8, paddingTop: 12 },
  content: { gap: 12, padding: 16, paddingTop: 4 },
});
