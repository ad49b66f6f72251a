import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnreadCounts } from '../features/notifications/use-unread-counts';
import { CountBadge } from '../ui/badge';
import { Icon } from '../ui/icon';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { MIN_TOUCH_SIZE, RADIUS, useColors } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import type { Tab } from './screen-table';

interface TabBarProps {
  tabs: Tab[];
  activeName: string | undefined;
  onSelect: (name: Tab['name']) => void;
}

function TabButtons({ tabs, activeName, onSelect, isSidebar }: TabBarProps & { isSidebar?: boolean }): ReactNode {
  const colors = useColors();
  const { conversationCount } = useUnreadCounts();
  return tabs.map(({ name, label, icon }) => {
    const isActive = name === activeName;
    const color = isActive ? 'accent' : 'muted';
    const unreadCount = name === 'Messages' ? conversationCount : 0;
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isActive}
        aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
        onPress={() => onSelect(name)}
        style={isSidebar ? [styles.sidebarTab, isActive && { backgroundColor: colors.accentTint }] : styles.bottomTab}
      >
        <View>
          <Icon name={icon} size={isSidebar ? 20 : 24} color={color} />
          <CountBadge count={unreadCount} />
        </View>
        <Text
          variant={isSidebar ? 'body' : 'caption'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={{ fontWeight: isActive ? '600' : '500' }}
        >
          {label}
        </Text>
      </Touchable>
    );
  });
}

export function BottomTabBar(props: TabBarProps): ReactNode {
  const colors = useColors();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <View
      role="navigation"
      style={{ borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.surface, paddingBottom }}
    >
      <Row role="tablist" gap={0}>
        <TabButtons {...props} />
      </Row>
    </View>
  );
}

export function Sidebar(props: TabBarProps): ReactNode {
  const colors = useColors();
  const { top, left } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      style={[
        styles.sidebar,
        { borderColor: colors.hairline, backgroundColor: colors.surface, paddingTop: top, paddingLeft: left + 12 },
      ]}
    >
      <Text variant="heading" color="accent" style={styles.wordmark}>
        Dental Shifts
      </Text>
      <Stack role="tablist" gap={4}>
        <TabButtons {...props} isSidebar />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  bottomTab: {
    flex: 1,
    minHeight: 58,
    gap: 2,
    paddingTop: 4,
    alignItems: 'center',
    justifyContent: 'center',
    outlineOffset: -2,
  },
  sidebar: { width: 240, paddingRight: 12, borderRightWidth: 1 },
  sidebarTab: {
    minHeight: MIN_TOUCH_SIZE,
    gap: 12,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
  },
  wordmark: { paddingHorizontal: 12, paddingVertical: 24 },
});
