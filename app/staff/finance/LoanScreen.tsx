import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  type LoanApplicant,
  type LoanDetail,
  useApproveLoanMutation,
  useGetLoanQuery,
} from '@/api/generated/endpoints';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { ConfirmedButton } from '@/components/ConfirmedButton';
import { formatMultilineAddress, formatPhoneNumber } from '@/components/form/addressSchema';
import { Notice } from '@/components/Notice';
import { LoanTerms } from '@/components/payment/LoanTerms';
import { QueryScreen } from '@/components/QueryScreen';
import { ReceiptRow } from '@/components/ReceiptRow';
import { Screen } from '@/components/Screen';
import { formatDate, formatDateTime } from '@/utils/dates';
import { formatCents } from '@/utils/money';
import type { ScreenProps } from '@/utils/routes';
import { joinDetails } from '@/utils/text';

import { LoanRow } from './LoanRow';

export function LoanScreen({ route }: ScreenProps<'StaffLoan'>) {
  const { t } = useTranslation();
  const query = useGetLoanQuery(route.params);
  return (
    <QueryScreen query={query} title={t('financing.staff.loan')}>
      {(loan) => <LoanView loan={loan} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

function LoanView({ loan, onRefresh }: { loan: LoanDetail; onRefresh: () => unknown }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [approveLoan] = useApproveLoanMutation();
  const { id: quoteId, quote } = loan;

  const decisionButtons = loan.stage === 'awaiting_decision' && (
    <ButtonRow>
      <Button
        variant="outline"
        label={t('financing.staff.decline.action')}
        onPress={() => navigation.navigate('StaffDeclineLoan', { quoteId })}
      />
      <ConfirmedButton
        label={t('financing.staff.approve.action')}
        question={{
          title: t('financing.staff.approve.dialogTitle', {
            lender: quote.lender_label,
            amount: formatCents(quote.amount_financed_cents),
          }),
          message: t('financing.staff.approve.dialogMessage'),
          confirmLabel: t('financing.staff.approve.dialogConfirm'),
        }}
        sendRequest={() => approveLoan({ quoteId }).unwrap()}
        successMessage={t('financing.staff.approve.done')}
      />
    </ButtonRow>
  );
  const fundingButton = loan.can_record_funding && (
    <Button
      label={t('financing.staff.funding.action')}
      onPress={() => navigation.navigate('StaffOrderAction', { orderId: loan.order_id, action: 'record_funding' })}
    />
  );

  return (
    <Screen title={t('financing.staff.loan')} onRefresh={onRefresh} footer={decisionButtons || fundingButton}>
      <LoanRow loan={loan} onPress={() => navigation.navigate('StaffOrder', { orderId: loan.order_id })} />
      {loan.stage === 'declined' && (
        <Notice
          tone="error"
          message={t('financing.staff.reasons', { reasons: joinDetails(...quote.decline_reasons) })}
        />
      )}
      <Card title={quote.lender_label}>
        <LoanTerms quote={quote} />
        {loan.decided_at && (
          <ReceiptRow label={t('financing.staff.decidedAt')} value={formatDateTime(loan.decided_at)} />
        )}
        {loan.stage === 'awaiting_funding' && (
          <ReceiptRow label={t('financing.staff.unfunded')} value={formatCents(loan.balance_cents)} />
        )}
      </Card>
      <ApplicantCard applicant={loan.applicant} />
    </Screen>
  );
}

function ApplicantCard({ applicant }: { applicant: LoanApplicant }) {
  const { t } = useTranslation();
  const { date_of_birth, address } = applicant;
  const rows = [
    ['dateOfBirth', date_of_birth && formatDate(date_of_birth)],
    ['address', address && formatMultilineAddress(address)],
    ['phone', address && formatPhoneNumber(address.phone)],
    ['employment', t(`financing.employment.${applicant.employment}`)],
    ['income', formatCents(applicant.income_cents)],
    ['housing', formatCents(applicant.housing_cents)],
    ['consent', formatDateTime(applicant.consented_at)],
  ] as const;
  return (
    <Card title={t('financing.staff.applicant.title')}>
      {rows.map(
        ([name, value]) =>
          value && <ReceiptRow key={name} label={t(`financing.staff.applicant.${name}`)} value={value} />,
      )}
    </Card>
  );
}
