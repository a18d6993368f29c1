import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetThreadQuery } from '@/api/generated/endpoints';

import { Button } from './Button';
import { IconButton } from './IconButton';

type Props = {
  /** The id of the order or offer. */
  threadRef: string;
  recipient?: 'support' | 'customer';
  /** An icon with a badge, for the header of a screen whose bottom bar has another action. */
  isCompact?: boolean;
};

/** Opens the thread of an order or offer, and shows its unread count. */
export function MessageButton({ threadRef, recipient = 'support', isCompact }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useGetThreadQuery({ threadRef }).currentData?.unread_count ?? 0;
  const label = t(`messages.open.${recipient}`, { count: unreadCount });
  const openThread = () => navigation.navigate('Thread', { threadRef });

  if (isCompact)
    return <IconButton icon="message-outline" label={label} badgeCount={unreadCount} onPress={openThread} />;
  return (
    <Button
      variant="outline"
      icon={unreadCount > 0 ? 'message-badge' : 'message-outline'}
      label={label}
      onPress={openThread}
    />
  );
}
