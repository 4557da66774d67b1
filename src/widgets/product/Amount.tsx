import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../features/localisation/useFormat';
import {AppText} from '../../shared/ui/AppText';

type AmountProps = {cents: number; variant: 'display' | 'heading' | 'label' | 'body'};

/** A price in bold. A currency code is set small, so that the figure leads. */
export const Amount = ({cents, variant}: AmountProps): ReactNode => {
  // In a narrow column, a line break after the code is better than one inside the figure.
  const text = useFormat().money(cents).replace('\u00A0', ' ');
  const figureAt = text.indexOf(' ') + 1;
  return (
    <AppText variant={variant} weight="bold">
      {figureAt > 0 && (
        <AppText variant={variant === 'display' ? 'label' : 'caption'} weight="bold">
          {text.slice(0, figureAt)}
        </AppText>
      )}
      {text.slice(figureAt)}
    </AppText>
  );
};

/** The list price, struck through. */
export const ListAmount = ({cents, large}: {cents: number; large?: boolean}): ReactNode => {
  const {t} = useTranslation('catalogue');
  const amount = useFormat().money(cents);
  return (
    <View accessible role="group" aria-label={t('listPrice', {amount})}>
      <AppText struck variant={large ? 'label' : 'meta'} weight="regular" color="secondary">
        {amount}
      </AppText>
    </View>
  );
};
