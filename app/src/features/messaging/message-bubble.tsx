import { formatDeviceDay, formatDeviceTime } from '@dental-shifts/domain/instant';
import { getDeviceDate } from '@dental-shifts/domain/local-date';
import type { Message } from '@dental-shifts/domain/messaging/api';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { IconText } from '../../ui/notice';
import { Hint, Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useOwnSide } from './counterpart';
import type { OutgoingMessage } from './use-outbox';

function useBubbleStyle(isOwn: boolean): StyleProp<ViewStyle> {
  const colors = useColors();
  const sideStyle = isOwn
    ? { backgroundColor: colors.accent, borderColor: colors.accent, borderBottomRightRadius: 4 }
    : { backgroundColor: colors.surface, borderColor: colors.hairline, borderBottomLeftRadius: 4 };
  return [styles.bubble, sideStyle];
}

interface MessageBubbleProps {
  message: Message;
  previous: Message | undefined;
}

export function MessageBubble({ message, previous }: MessageBubbleProps): ReactNode {
  const { body, senderSide, isMasked, sentAt } = message;
  const [isTimeShown, setIsTimeShown] = useState(false);
  const isOwn = senderSide === useOwnSide();
  const bubbleStyle = useBubbleStyle(isOwn);
  const isFirstOfDay = !previous || getDeviceDate(previous.sentAt) !== getDeviceDate(sentAt);
  return (
    <Stack gap={4} align={isOwn ? 'flex-end' : 'flex-start'} style={styles.row}>
      {isFirstOfDay && <Hint style={styles.separator}>{formatDeviceDay(sentAt)}</Hint>}
      <Touchable aria-expanded={isTimeShown} onPress={() => setIsTimeShown(!isTimeShown)} style={bubbleStyle}>
        <Text color={isOwn ? 'onAccent' : 'text'}>{body}</Text>
      </Touchable>
      {isMasked && <IconText icon="shield">Contact details are hidden for privacy</IconText>}
      {isTimeShown && <Hint>Sent {formatDeviceTime(sentAt)}</Hint>}
    </Stack>
  );
}

interface OutgoingBubbleProps {
  message: OutgoingMessage;
  onRetry: () => void;
  onDiscard: () => void;
}

export function OutgoingBubble({ message: { body, error }, onRetry, onDiscard }: OutgoingBubbleProps): ReactNode {
  const bubbleStyle = useBubbleStyle(true);
  return (
    <Stack gap={4} align="flex-end" style={styles.row}>
      <View style={bubbleStyle}>
        <Text color="onAccent">{body}</Text>
      </View>
      {error ? (
        <>
          <Hint role="alert" color="danger" style={styles.error}>
            Not sent. {error}
          </Hint>
          <Row gap={16}>
            <Button variant="quiet" isCompact label="Discard" onPress={onDiscard} />
            <Button variant="secondary" isCompact label="Retry" requiresConnection onPress={onRetry} />
          </Row>
        </>
      ) : (
        <Hint>Sending…</Hint>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 4 },
  separator: { alignSelf: 'center', paddingVertical: 8 },
  error: { maxWidth: '80%', textAlign: 'right' },
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderWidth: 1,
    borderRadius: 20,
    outlineOffset: 0,
  },
});
