import { convertAmount, parseAmount } from '@fairlead/domain/rates/amount';
import type { ExchangeRate } from '@fairlead/domain/rates/rateEndpoints';
import type { ReactElement } from 'react';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { formatMoney } from '../../utils/numberFormat';

const MAX_AMOUNT_LENGTH = 30;

interface AmountConverterProps {
  rate: ExchangeRate;
  amountText: string;
  onChangeAmountText: (text: string) => void;
}

export function AmountConverter({
  rate,
  amountText,
  onChangeAmountText,
}: AmountConverterProps): ReactElement {
  const { from, to } = rate;
  const parsed = amountText.trim() ? parseAmount(amountText, from) : undefined;
  // The result is above the field, where the keyboard cannot cover it.
  return (
    <>
      <Text role="status" aria-live="polite" variant="input" color="muted">
        {parsed?.amount === undefined ? (
          <Text color="muted">Enter an amount to see it in {to}.</Text>
        ) : (
          <>
            {formatMoney(parsed.amount, from)} ={' '}
            <Text variant="heading">{formatMoney(convertAmount(parsed.amount, rate), to)}</Text>
          </>
        )}
      </Text>
      <TextField
        label={`Amount in ${from}`}
        placeholder="0"
        icon="calculator-outline"
        inputMode="decimal"
        enterKeyHint="done"
        maxLength={MAX_AMOUNT_LENGTH}
        value={amountText}
        error={parsed?.error}
        onChangeText={onChangeAmountText}
      />
    </>
  );
}
