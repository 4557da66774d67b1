import {normaliseCouponCode} from '@patli/domain';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useApplyCoupon} from '../../features/cart/useApplyCoupon';
import {describeError} from '../../features/localisation/describeError';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {Spinner} from '../../shared/ui/Spinner';
import {TextButton} from '../../shared/ui/TextButton';
import {TextField} from '../../shared/ui/TextField';

export const CouponField = memo(() => {
  const {t} = useTranslation('cart');
  const {mutate, reset, isPending, error} = useApplyCoupon();
  const {isLargeText} = useTheme();
  const [text, setText] = useState('');
  const code = normaliseCouponCode(text);
  const applyCode = (): void => {
    if (code && !isPending) mutate(code);
  };
  return (
    <TextField
      hideLabel
      label={t('coupon.label')}
      placeholder={t(isLargeText ? 'coupon.short' : 'coupon.label')}
      icon={TicketPercent}
      value={text}
      maxLength={64}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      error={error ? describeError(error) : undefined}
      onChangeText={next => {
        setText(next);
        if (error) reset();
      }}
      onSubmitEditing={applyCode}
      // A typed code must count even if the next tap is on Checkout rather than on Apply.
      onBlur={error ? undefined : applyCode}
      trailing={
        <View style={styles.action}>
          {isPending ? (
            <Spinner />
          ) : (
            <TextButton label={t('coupon.apply')} disabled={!code} onPress={applyCode} />
          )}
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({action: {paddingRight: 14}});
