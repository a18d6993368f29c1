import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ThreadDetail } from '@/api/generated/endpoints';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { sizes } from '@/constants/theme';

import { SubjectPhoto } from './SubjectPhoto';

/** Names the order or offer that the thread is about, and opens it. */
export function SubjectRow({ thread }: { thread: ThreadDetail }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  function openSubject() {
    const isStaffView = thread.viewer_party === 'staff';
    // `pop` returns to the screen that opened this thread, where another copy would stack up.
    if (thread.subject_type === 'order') {
      navigate(isStaffView ? 'StaffOrder' : 'Order', { orderId: thread.id }, { pop: true });
    } else {
      navigate(isStaffView ? 'StaffOffer' : 'Offer', { offerId: thread.id }, { pop: true });
    }
  }

  return (
    <Touchable onPress={openSubject}>
      <Row gap="md">
        <SubjectPhoto thread={thread} size={sizes.touchTarget} />
        <Stack gap="none" isFlexible>
          <Text variant="bodyStrong" numberOfLines={1}>
            {thread.subject_title}
          </Text>
          <Text variant="secondary" color="primaryText">
            {t(`messages.openSubject.${thread.subject_type}`)}
          </Text>
        </Stack>
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
    </Touchable>
  );
}
