import { formatDeviceDay, formatDeviceTime } from '@dental-shifts/domain/instant';
import { getDeviceDate } from '@dental-shifts/domain/local-date';
import type { Message } from '@dental-shifts/domain/messaging/api';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack } from '../../ui/layout';
import { IconText } from '../../ui/notice';
import { Hint, Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useOwnSide } from './counterpart';

export function MessageBubble({
  message: { body, senderSide, isMasked, sentAt },
  previous,
}: {
  message: Message;
  previous: Message | undefined;
}): ReactNode {
  const colors = useColors();
  const [isTimeShown, setIsTimeShown] = useState(false);
  const isOwn = senderSide === useOwnSide();
  const isFirstOfDay = !previous || getDeviceDate(previous.sentAt) !== getDeviceDate(sentAt);
  const sideStyle = isOwn
    ? { backgroundColor: colors.accent, borderColor: colors.accent, borderBottomRightRadius: 4 }
    : { backgroundColor: colors.surface, borderColor: colors.hairline, borderBottomLeftRadius: 4 };
  return (
    <Stack gap={4} align={isOwn ? 'flex-end' : 'flex-start'} style={styles.row}>
      {isFirstOfDay && <Hint style={styles.separator}>{formatDeviceDay(sentAt)}</Hint>}
      <Touchable
        aria-expanded={isTimeShown}
        onPress={() => setIsTimeShown(!isTimeShown)}
        style={[styles.bubble, sideStyle]}
      >
        <Text color={isOwn ? 'onAccent' : 'text'}>{body}</Text>
      </Touchable>
      {isMasked && <IconText icon="shield">Contact details are hidden to keep them private</IconText>}
      {isTimeShown && <Hint>Sent {formatDeviceTime(sentAt)}</Hint>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 4 },
  separator: { alignSelf: 'center', paddingVertical: 8 },
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderWidth: 1,
    borderRadius: 20,
    outlineOffset: 0,
  },
});
