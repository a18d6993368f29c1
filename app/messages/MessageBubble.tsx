import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MessageDetail, ThreadDetail } from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { cardShadow, colors, radii, spacing } from '@/constants/theme';
import { getErrorMessage } from '@/hooks/errorMessages';
import { formatTime } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { getPartyName } from './partyNames';
import type { OutgoingMessage } from './useOutgoingMessages';

export function MessageBubble({ message, thread }: { message: MessageDetail; thread: ThreadDetail }) {
  const { t } = useTranslation();
  const isOwn = message.sender_party === thread.viewer_party;
  return (
    <Bubble body={message.body ?? t('messages.removed')} isOwn={isOwn}>
      <Text variant="caption" color="textSecondary">
        {joinDetails(!isOwn && getPartyName(thread, message.sender_party), formatTime(message.created_at))}
      </Text>
    </Bubble>
  );
}

type OutgoingProps = { message: OutgoingMessage; onRetry: () => void; onDiscard: () => void };

export function OutgoingBubble({ message, onRetry, onDiscard }: OutgoingProps) {
  const { t } = useTranslation();
  return (
    <Bubble body={message.body} isOwn>
      {!message.isSending ? (
        <>
          <Text variant="secondary" color="error" align="right" role="alert">
            {t('messages.notSent', { reason: message.error ? getErrorMessage(message.error) : '' })}
          </Text>
          <Row gap="lg" isWrapping>
            <Button variant="dangerText" label={t('messages.discard')} onPress={onDiscard} />
            <Button variant="text" icon="refresh" label={t('common.retry')} onPress={onRetry} requiresNetwork />
          </Row>
        </>
      ) : (
        <Text variant="caption" color="textSecondary">
          {t('messages.sending')}
        </Text>
      )}
    </Bubble>
  );
}

function Bubble({ body, isOwn, children }: { body: string; isOwn: boolean; children: ReactNode }) {
  return (
    <Stack gap="xs" style={isOwn ? styles.ownColumn : styles.otherColumn}>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
        <Text selectable color={isOwn ? 'textInverse' : 'text'}>
          {body}
        </Text>
      </View>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  ownColumn: { alignItems: 'flex-end', marginLeft: '18%' },
  otherColumn: { alignItems: 'flex-start', marginRight: '18%' },
  bubble: { maxWidth: '100%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: radii.card },
  ownBubble: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.text },
  otherBubble: { borderBottomLeftRadius: spacing.xs, backgroundColor: colors.surface, boxShadow: cardShadow },
});
