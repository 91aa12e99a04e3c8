import { StyleSheet, View } from 'react-native';
import AmountInput from '../../components/common/AmountInput';
import Chip from '../../components/common/Chip';
import DateInput from '../../components/common/DateInput';
import { spacing } from '../../theme';
import { toDateString } from '../../utils/dates';
import { isSharedType } from '../../utils/listingOptions';
import { groupDigits, parseAmount } from '../../utils/money';
import { formatCount } from '../../utils/text';
import MedianRentPanel from './MedianRentPanel';

const DEPOSIT_MONTH_COUNTS = [0, 1, 2, 3, 6, 10];

const PriceStep = ({ form, errors, onChange }) => {
  const rent = parseAmount(form.rent).amount;
  const deposit = parseAmount(form.deposit).amount;
  const isAvailableLater = form.availableFrom !== null && form.availableFrom > toDateString(new Date());
  const bindAmount = (field) => ({
    value: form[field],
    error: errors[field],
    onChangeText: (text) => onChange({ [field]: text }),
  });

  // Every amount has a hint. Otherwise its parsed value vanishes on blur, and the next control moves under the tap.
  return (
    <>
      <AmountInput
        label={isSharedType(form.type) ? 'Monthly rent per bed' : 'Monthly rent'}
        hint="Such as 18,000 or 18k."
        {...bindAmount('rent')}
      />
      <MedianRentPanel form={form} />
      <View style={styles.deposit}>
        <AmountInput label="Deposit" hint="Refunded when the renter leaves." {...bindAmount('deposit')} />
        {rent > 0 && (
          <View role="radiogroup" aria-label="Deposit in months" style={styles.shortcuts}>
            {DEPOSIT_MONTH_COUNTS.map((monthCount) => (
              <Chip
                key={monthCount}
                role="radio"
                title={monthCount === 0 ? 'No deposit' : formatCount(monthCount, 'month')}
                isSelected={deposit === rent * monthCount}
                onPress={() => onChange({ deposit: groupDigits(rent * monthCount) })}
              />
            ))}
          </View>
        )}
      </View>
      <AmountInput
        label="Monthly maintenance (optional)"
        hint="Leave it empty if the rent includes it."
        {...bindAmount('maintenance')}
      />
      <DateInput
        label="Available from"
        placeholder="Now"
        value={isAvailableLater ? form.availableFrom : null}
        error={errors.availableFrom}
        onChange={(availableFrom) => onChange({ availableFrom })}
      />
    </>
  );
};

const styles = StyleSheet.create({
  deposit: { gap: spacing.sm },
  shortcuts: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xxs },
});

export default PriceStep;
