import type {Product} from '@patli/domain/api';
import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyles} from '../../shared/theme/createStyles';
import {capitalise} from '../../features/localisation/useFormat';
import {space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Card, Divider} from '../../shared/ui/Card';
import {SectionHeader} from '../../shared/ui/SectionHeader';

export const ProductFacts = ({product}: {product: Product}): ReactNode => {
  const {t} = useTranslation(['product', 'catalogue']);
  const styles = useStyles();
  const {description} = product;
  const facts = [
    [t('facts.ingredient'), product.activeIngredient],
    [t('facts.strength'), product.strength],
    [t('facts.form'), product.form],
    [t('facts.presentation'), product.presentation],
    [t('facts.category'), t(`catalogue:categories.${product.category}`)],
    [t('facts.delivery'), product.expressOnly ? t('facts.expressOnly') : null],
    [t('facts.barcode'), product.barcode[0]],
  ].flatMap(([label, value]) => (value ? {label, value} : []));

  return (
    <View>
      <SectionHeader title={t('facts.title')} />
      <Card>
        {description ? <AppText>{description}</AppText> : null}
        {facts.map(({label, value}, index) => (
          <Fragment key={label}>
            {(index > 0 || description !== '') && <Divider />}
            <View accessible style={styles.fact}>
              <AppText color="secondary">{label}</AppText>
              <AppText weight="medium" style={styles.value}>
                {capitalise(value)}
              </AppText>
            </View>
          </Fragment>
        ))}
      </Card>
    </View>
  );
};

const useStyles = createStyles(({isLargeText}) => ({
  fact: {flexDirection: isLargeText ? 'column' : 'row', columnGap: space.md},
  value: isLargeText ? {} : {flex: 1, textAlign: 'right'},
}));
