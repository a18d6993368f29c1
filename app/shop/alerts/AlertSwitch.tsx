import { Switch } from 'react-native-paper';

import { colors } from '@/constants/theme';
import { getErrorMessage } from '@/hooks/errorMessages';
import { useFeedback } from '@/hooks/useFeedback';
import { useIsOffline } from '@/hooks/useIsOffline';

type Props = { label: string; isEnabled: boolean; onChange: (isEnabled: boolean) => Promise<{ error?: unknown }> };

export function AlertSwitch({ label, isEnabled, onChange }: Props) {
  const { showToast } = useFeedback();
  const isOffline = useIsOffline();

  async function changeValue(value: boolean) {
    const { error } = await onChange(value);
    if (error) showToast(getErrorMessage(error));
  }

  return (
    <Switch
      aria-label={label}
      value={isEnabled}
      onValueChange={changeValue}
      disabled={isOffline}
      color={colors.primary}
    />
  );
}
