import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { colors, radii, spacing, type Tone, tones } from '@/constants/theme';
import { getErrorMessage } from '@/hooks/errorMessages';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

// An action that would leave the icon and the message less than this moves under them.
const MIN_CONTENT_WIDTH = 188;

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'alert-outline',
  success: 'check-circle-outline',
  error: 'alert-circle-outline',
  info: 'information-outline',
  neutral: 'information-outline',
};

type Props = { message: string; tone?: Tone; icon?: IconName; action?: ReactNode };

export function Notice({ message, tone = 'info', icon = TONE_ICONS[tone], action }: Props) {
  const { foreground, background } = tones[tone];
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <Row isWrapping style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Row style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}>
        {!hasLargeText && <Icon name={icon} size={20} color={foreground} />}
        <Text
          variant="secondary"
          color={foreground}
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
          style={styles.message}
        >
          {message}
        </Text>
      </Row>
      {action && <View style={styles.action}>{action}</View>}
    </Row>
  );
}

/** Explains a failed request in the user's words. Renders nothing when there is no error. */
export function ErrorNotice({ error, onRetry }: { error: unknown; onRetry?: () => unknown }) {
  const { t } = useTranslation();
  if (!error) return null;
  const retryButton = onRetry && <Button variant="text" label={t('common.retry')} onPress={onRetry} />;
  return <Notice tone="error" message={getErrorMessage(error)} action={retryButton} />;
}

const styles = StyleSheet.create({
  notice: { justifyContent: 'flex-end', padding: spacing.md, borderRadius: radii.tile },
  content: { flexGrow: 1, flexShrink: 1 },
  message: { flex: 1 },
  // The action's touch target extends over the notice's padding.
  action: { marginVertical: -spacing.sm },
});
