import {type PaymentMethod, suggestBanknotes} from '@patli/domain';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {checkPayment} from '../../features/checkout/paymentChoice';
import {useFormat} from '../../features/localisation/useFormat';
import {PAYMENT_ICONS} from '../../features/orders/orderLooks';
import type {PaymentDraft} from '../../features/redux/checkoutSlice';
import {space} from '../../shared/theme/metrics';
import {Chip} from '../../shared/ui/Chip';
import {FieldMessage} from '../../shared/ui/FieldMessage';
import {OptionCard} from '../../shared/ui/OptionCard';
import {TextField} from '../../shared/ui/TextField';

type DraftProps = {
  draft: PaymentDraft;
  totalCents: number;
  /** The shopper has tried to go on, so a mistake shows even while they type. */
  wasSent: boolean;
  onChange: (draft: PaymentDraft) => void;
};

const CashChange = ({draft, totalCents, wasSent, onChange}: DraftProps): ReactNode => {
  const {t} = useTranslation('checkout', {keyPrefix: 'payment'});
  const {money} = useFormat();
  const [isTyping, setTyping] = useState(false);
  const {changeForCents, error} = checkPayment(draft, totalCents);
  const setAmount = (changeFor: string): void => onChange({...draft, changeFor});
  const renderChip = (cents: number | null): ReactNode => (
    <Chip
      key={cents}
      role="radio"
      ground="field"
      label={cents ? money(cents) : t('exact')}
      selected={!error && cents === changeForCents}
      onPress={() => setAmount(cents ? String(cents / 100) : '')}
    />
  );
  return (
    <>
      <View style={styles.chips}>{[null, ...suggestBanknotes(totalCents)].map(renderChip)}</View>
      <TextField
        label={t('changeFor')}
        placeholder={t('otherAmount')}
        prefix="MXN"
        inputMode="decimal"
        maxLength={16}
        value={draft.changeFor}
        error={isTyping && !wasSent ? undefined : error}
        hint={
          changeForCents ? t('change', {change: money(changeForCents - totalCents)}) : undefined
        }
        onChangeText={setAmount}
        onFocus={() => setTyping(true)}
        onBlur={() => setTyping(false)}
      />
    </>
  );
};

export const PaymentOptions = ({
  methods,
  ...props
}: DraftProps & {methods: readonly PaymentMethod[]}): ReactNode => {
  const {t} = useTranslation('checkout');
  const {draft, wasSent, onChange} = props;
  return (
    <>
      {wasSent && !draft.method && <FieldMessage error={t('payment.missing')} />}
      {methods.map(method => (
        <OptionCard
          key={method}
          icon={PAYMENT_ICONS[method]}
          title={t(`methods.${method}.title`)}
          caption={t(`methods.${method}.caption`)}
          selected={method === draft.method}
          onPress={() => onChange({...draft, method})}>
          {method === 'cash_on_delivery' && <CashChange {...props} />}
        </OptionCard>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
});
