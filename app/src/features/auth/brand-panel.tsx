import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useColorScheme } from 'react-native';
import { IconCircle } from '../../ui/avatar';
import type { IconName } from '../../ui/icon';
import { Card, Row, Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/text';
import { useColors, type ColorName } from '../../ui/theme';
import { ToothMark } from './tooth-mark';

const HEADLINE = 'A sick call at 6:10.\nCovered by 7:45.';
const SUMMARY = 'Temporary shifts for dentists, hygienists and assistants.';

const BENEFITS: { icon: IconName; title: string; detail: string }[] = [
  { icon: 'verified', title: 'Verified professionals', detail: 'We check every license first.' },
  { icon: 'trend', title: 'Your rate, your hours', detail: 'Apply as posted, or send a counter.' },
  { icon: 'shield', title: 'Private messaging', detail: 'Your contact details stay hidden.' },
];

/** A large area of the dark theme's bright accent would glare. */
function useBrandColors(): { foreground: ColorName; backgroundColor: string } {
  const colors = useColors();
  return useColorScheme() === 'dark'
    ? { foreground: 'text', backgroundColor: colors.accentTint }
    : { foreground: 'onAccent', backgroundColor: colors.accent };
}

function BenefitsCard(): ReactNode {
  return (
    <Card>
      {BENEFITS.map(({ icon, title, detail }) => (
        <Row key={title} gap={12}>
          <IconCircle icon={icon} />
          <Stack gap={0} isFlexible>
            <Text isStrong>{title}</Text>
            <Hint>{detail}</Hint>
          </Stack>
        </Row>
      ))}
    </Card>
  );
}

/** Introduces the app at the top of a narrow Welcome screen. */
export function BrandCard(): ReactNode {
  const { foreground, backgroundColor } = useBrandColors();
  return (
    <Card gap={8} style={{ padding: 24, backgroundColor, borderColor: backgroundColor }}>
      <ToothMark color={foreground} />
      <Text variant="title" color={foreground}>
        {HEADLINE}
      </Text>
      <Text color={foreground}>{SUMMARY}</Text>
    </Card>
  );
}

/** Introduces the app beside the screens of a wide window. */
export function BrandPanel(): ReactNode {
  const { foreground, backgroundColor } = useBrandColors();
  return (
    <ScrollView role="complementary" style={[styles.panel, { backgroundColor }]} contentContainerStyle={styles.content}>
      <Row>
        <ToothMark color={foreground} />
        <Text variant="heading" color={foreground}>
          Dental Shifts
        </Text>
      </Row>
      <Stack gap={16}>
        <Text variant="title" color={foreground} style={styles.headline}>
          {HEADLINE}
        </Text>
        <Text variant="subheading" color={foreground} style={{ fontWeight: '400' }}>
          {SUMMARY}
        </Text>
      </Stack>
      <BenefitsCard />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, width: '44%', maxWidth: 640 },
  content: { flexGrow: 1, gap: 32, padding: 48, justifyContent: 'space-between' },
  headline: { fontSize: 44, lineHeight: 52, letterSpacing: -1.2 },
});
