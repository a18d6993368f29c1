import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal, Snackbar } from 'react-native-paper';

import { radii, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { type ChoiceOptions, type Feedback, FeedbackContext } from '@/hooks/useFeedback';

import { Button } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';

const TOAST_DURATION_MS = 4_000;
const TOAST_BOTTOM_OFFSET = 76;

type OpenDialog = ChoiceOptions<unknown> & { resolve: (value: never) => void };

/** Hosts the app's one dialog and one toast. */
export function FeedbackProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const [toast, setToast] = useState<string | null>(null);

  const feedback = useMemo<Feedback>(() => {
    const choose: Feedback['choose'] = (options) =>
      new Promise((resolve) =>
        setDialog((replacedDialog) => {
          // Its caller, and the button that opened it, would otherwise wait forever.
          replacedDialog?.resolve(null as never);
          return { ...options, resolve };
        }),
      );
    return {
      showToast: setToast,
      choose,
      async confirm({ confirmLabel, isDestructive, ...options }) {
        const variant = isDestructive ? 'danger' : 'primary';
        return (await choose({ ...options, choices: [{ label: confirmLabel, value: true, variant }] })) ?? false;
      },
    };
  }, []);

  // The dialog is drawn in the app's window, where an open keyboard would cover its buttons.
  useEffect(() => {
    if (dialog) Keyboard.dismiss();
  }, [dialog]);

  useAnnouncement(toast);

  function closeDialog(value: unknown) {
    dialog?.resolve(value as never);
    setDialog(null);
  }

  return (
    <FeedbackContext value={feedback}>
      {/* A collapsable view would be created and removed with `aria-hidden`, which reparents every native screen. */}
      <Stack isFlexible collapsable={false} aria-hidden={dialog !== null}>
        {children}
      </Stack>
      <Portal>
        {dialog && (
          <Dialog visible onDismiss={() => closeDialog(null)} style={styles.dialog}>
            <ScrollView role="dialog" aria-label={dialog.title} aria-modal contentContainerStyle={styles.dialogContent}>
              <Text variant="sectionTitle" role="heading">
                {dialog.title}
              </Text>
              {dialog.message !== undefined && <Text color="textSecondary">{dialog.message}</Text>}
              <Stack gap="sm" style={styles.choices}>
                {dialog.choices.map(({ label, value, icon, variant = 'outline' }) => (
                  <Button key={label} label={label} icon={icon} variant={variant} onPress={() => closeDialog(value)} />
                ))}
                <Button
                  variant="text"
                  label={dialog.cancelLabel ?? t('common.cancel')}
                  onPress={() => closeDialog(null)}
                />
              </Stack>
            </ScrollView>
          </Dialog>
        )}
        {toast !== null && (
          <Snackbar
            key={toast}
            visible
            duration={TOAST_DURATION_MS}
            onDismiss={() => setToast(null)}
            wrapperStyle={styles.toastWrapper}
            style={styles.toast}
          >
            {toast}
          </Snackbar>
        )}
      </Portal>
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '85%', borderRadius: radii.header },
  dialogContent: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  choices: { marginTop: spacing.sm },
  toastWrapper: { bottom: TOAST_BOTTOM_OFFSET },
  toast: { marginHorizontal: spacing.lg, borderRadius: radii.tile },
});
