import { MAX_MESSAGE_LENGTH } from '@dental-shifts/domain/messaging/api';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { OFFLINE_MESSAGE, useIsOnline } from '../../core/use-is-online';
import { environment } from '../../platform/environment';
import { Icon } from '../../ui/icon';
import { Input } from '../../ui/input';
import { Row, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { RADIUS, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useOutbox } from './use-outbox';

export function Composer({ conversationId }: { conversationId: string }): ReactNode {
  const colors = useColors();
  const isOnline = useIsOnline();
  const { draft, setDraft, sendMessage } = useOutbox(conversationId);
  const excessLength = draft.trim().length - MAX_MESSAGE_LENGTH;

  function sendDraft(): void {
    if (!isOnline || draft.trim() === '' || excessLength > 0) return;
    sendMessage(draft);
    setDraft('');
  }

  return (
    <Stack gap={8}>
      {excessLength > 0 && (
        <Notice tone="danger">
          A message can have at most {MAX_MESSAGE_LENGTH} characters. Remove {excessLength}.
        </Notice>
      )}
      <Row align="flex-end">
        <Input
          aria-label="Message"
          placeholder={isOnline ? 'Message' : OFFLINE_MESSAGE}
          value={draft}
          onChangeText={setDraft}
          multiline={!environment.hasHardwareKeyboard}
          onSubmitEditing={environment.hasHardwareKeyboard ? sendDraft : undefined}
          // eslint-disable-next-line @typescript-eslint/no-deprecated -- react-native-web has no submitBehavior.
          blurOnSubmit={false}
          boxStyle={styles.inputBox}
          style={styles.input}
        />
        <Touchable
          aria-label="Send"
          disabled={!isOnline}
          onPress={sendDraft}
          style={[styles.sendButton, { backgroundColor: colors.accent }]}
        >
          <Icon name="arrowUp" size={24} color="onAccent" />
        </Touchable>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  inputBox: { flex: 1, borderRadius: 24 },
  input: { maxHeight: 120, paddingHorizontal: 16 },
  sendButton: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
