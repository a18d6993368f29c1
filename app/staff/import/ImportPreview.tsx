import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import type { ImportReport } from '@/api/generated/endpoints';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Notice } from '@/components/Notice';
import { ReceiptRow } from '@/components/ReceiptRow';
import { Text } from '@/components/Text';

import { CounterTile } from '../CounterTile';
import { ErrorRow, VehicleRow } from './ImportRows';

function Footnote({ children }: { children: string }) {
  return (
    <Text variant="secondary" color="textSecondary">
      {children}
    </Text>
  );
}

export function ImportPreview({ report }: { report: ImportReport }) {
  const { t } = useTranslation();
  const changedRowCount = report.create_count + report.update_count + report.has_order_count;
  const ignoredHeaders = report.columns.filter(({ field }) => field === null).map(({ header }) => header);
  const notes = [
    report.unchanged_count > 0 && t('staff.import.note.unchanged', { count: report.unchanged_count }),
    report.has_order_count > 0 && t('staff.import.note.hasOrder', { count: report.has_order_count }),
    report.default_type_count > 0 && t('staff.import.note.defaultType', { count: report.default_type_count }),
    report.default_condition_count > 0 &&
      t('staff.import.note.defaultCondition', { count: report.default_condition_count }),
  ].filter(Boolean);

  return (
    <>
      <Columns>
        <CounterTile count={report.create_count} label={t('staff.import.counter.create')} />
        <CounterTile count={report.update_count} label={t('staff.import.counter.update')} />
        <CounterTile
          count={report.invalid_count}
          label={t('staff.import.counter.invalid')}
          color={report.invalid_count > 0 ? 'error' : 'text'}
        />
      </Columns>
      {notes.length > 0 && <Notice message={notes.join('\n')} />}
      {report.errors.length > 0 && (
        <Card title={t('staff.import.errorsTitle')}>
          <Footnote>{t('staff.import.errorsMessage')}</Footnote>
          {report.errors.map((error) => (
            <Fragment key={`${error.row_number}:${error.field}`}>
              <Divider />
              <ErrorRow error={error} />
            </Fragment>
          ))}
          {report.has_more_errors && (
            <Footnote>{t('staff.import.moreErrors', { count: report.errors.length })}</Footnote>
          )}
        </Card>
      )}
      {report.rows.length > 0 && (
        <Card title={t('staff.import.rowsTitle')}>
          {report.rows.map((row, index) => (
            <Fragment key={row.row_number}>
              {index > 0 && <Divider />}
              <VehicleRow row={row} />
            </Fragment>
          ))}
          {changedRowCount > report.rows.length && (
            <Footnote>{t('staff.import.moreRows', { count: changedRowCount - report.rows.length })}</Footnote>
          )}
        </Card>
      )}
      <Card title={t('staff.import.columnsTitle')}>
        {report.columns.map(
          ({ header, field }) =>
            field && <ReceiptRow key={field} label={header} value={t(`staff.import.field.${field}`)} />,
        )}
        {ignoredHeaders.length > 0 && (
          <Footnote>{t('staff.import.ignoredColumns', { headers: ignoredHeaders.join(', ') })}</Footnote>
        )}
      </Card>
    </>
  );
}
