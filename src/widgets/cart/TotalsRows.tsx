import type {Totals} from '@patli/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../features/localisation/useFormat';
import {space} from '../../shared/theme/metrics';
import {AmountRow} from '../../shared/ui/AmountRow';
import {AppText} from '../../shared/ui/AppText';

type TotalsRowsProps = {
  bill: Totals & {lines: readonly {freeQty: number}[]; savingsCents?: number};
  couponCode: string | null | undefined;
};

/** The bill of a cart or of an order. */
export const TotalsRows = ({bill, couponCode}: TotalsRowsProps): ReactNode => {
  const {t} = useTranslation('cart');
  const {money} = useFormat();
  const freeQty = bill.lines.reduce((sum, line) => sum + line.freeQty, 0);
  return (
    <View style={styles.rows}>
      <AmountRow label={t('totals.subtotal')} value={money(bill.subtotalCents)} />
      {bill.discountCents > 0 && (
        <AmountRow
          color="success"
          label={t('totals.coupon', {code: couponCode})}
          value={money(-bill.discountCents)}
        />
      )}
      {freeQty > 0 && (
        <AmountRow
          color="club"
          label={t('totals.rewards', {count: freeQty})}
          value={money(-bill.rewardDiscountCents)}
        />
      )}
      <AmountRow
        label={t('totals.shipping')}
        value={bill.shippingCents > 0 ? money(bill.shippingCents) : t('totals.free')}
      />
      <AmountRow strong label={t('totals.total')} value={money(bill.totalCents)} />
      {bill.savingsCents ? (
        <AppText variant="meta" color="secondary" align="right">
          {t('totals.savings', {amount: money(bill.savingsCents)})}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({rows: {gap: space.xs, paddingHorizontal: space.xs}});
