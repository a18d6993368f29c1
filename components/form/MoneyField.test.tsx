import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { MoneyField } from './MoneyField';

function AmountForm() {
  const { control } = useForm({ defaultValues: { amount: '$5' } });
  return <MoneyField control={control} name="amount" label="Amount" />;
}

test.each([
  { typedText: '1400', expectedText: '$1400' },
  { typedText: '$72,000', expectedText: '$72,000' },
  { typedText: '1$5', expectedText: '$15' },
  { typedText: '$', expectedText: '' },
])('shows $typedText as $expectedText', async ({ typedText, expectedText }) => {
  await render(<AmountForm />);

  await fireEvent.changeText(screen.getByLabelText('Amount'), typedText);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(expectedText);
});
