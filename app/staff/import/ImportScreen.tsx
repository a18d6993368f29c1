import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { HighlightPanel } from '@/components/HighlightPanel';
import { InfoRow } from '@/components/InfoRow';
import { ErrorNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/utils/routes';

import { ImportPreview } from './ImportPreview';
import { useInventoryImport } from './useInventoryImport';

const RULES = [
  { key: 'columns', icon: 'table-column' },
  { key: 'drafts', icon: 'file-document-edit-outline' },
  { key: 'updates', icon: 'sync' },
] as const;

export function ImportScreen({ navigation }: ScreenProps<'StaffImport'>) {
  const { t } = useTranslation();
  const { state, isPending, error, previewFile, importFile } = useInventoryImport();
  const title = t('staff.sections.StaffImport.title');

  if (state.step === 'done') {
    const { create_count: createCount, update_count: updateCount } = state.counts;
    const hasDrafts = createCount > 0;
    const results = [
      hasDrafts && t('staff.import.done.created', { count: createCount }),
      updateCount > 0 && t('staff.import.done.updated', { count: updateCount }),
    ];
    return (
      <Screen
        title={title}
        footer={
          <Button
            label={t(hasDrafts ? 'staff.import.done.reviewDrafts' : 'staff.import.done.openInventory')}
            onPress={() => navigation.popTo('StaffInventory', { status: hasDrafts ? 'draft' : undefined })}
          />
        }
      >
        <EmptyState
          icon="check"
          tone="success"
          title={t('staff.import.done.title')}
          message={results.filter(Boolean).join('\n') || t('staff.import.upToDate')}
        />
      </Screen>
    );
  }

  const changeCount = state.step === 'preview' ? state.report.create_count + state.report.update_count : 0;
  const canImport = state.step === 'preview' && changeCount > 0;
  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorNotice error={error} />
          {canImport ? (
            <Button
              label={t('staff.import.confirm', { count: changeCount })}
              onPress={() => importFile(state.file)}
              isLoading={isPending}
              requiresNetwork
            />
          ) : (
            <Button
              icon="file-upload-outline"
              label={t(state.step === 'preview' ? 'staff.import.chooseAnother' : 'staff.import.choose')}
              onPress={previewFile}
              isLoading={isPending}
              requiresNetwork
            />
          )}
        </>
      }
    >
      {state.step === 'preview' ? (
        <>
          <Card>
            <InfoRow
              icon="file-delimited-outline"
              title={state.file.name}
              description={t('staff.import.notSaved')}
              trailing={
                canImport && (
                  <Button
                    variant="text"
                    label={t('staff.import.change')}
                    onPress={previewFile}
                    isDisabled={isPending}
                    requiresNetwork
                  />
                )
              }
            />
          </Card>
          <ImportPreview report={state.report} />
        </>
      ) : (
        <>
          <HighlightPanel
            overline={t('staff.import.intro.overline')}
            title={t('staff.import.intro.title')}
            message={t('staff.import.intro.message')}
          />
          <Card>
            {RULES.map(({ key, icon }) => (
              <InfoRow
                key={key}
                icon={icon}
                title={t(`staff.import.rule.${key}.title`)}
                description={t(`staff.import.rule.${key}.description`)}
              />
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}
