import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {openTab} from '../../features/navigation/navigationRef';
import {size, space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Touchable} from '../../shared/ui/Touchable';

export const BrandLink = ({brand}: {brand: string}): ReactNode => {
  const {t} = useTranslation('product');
  return (
    <Touchable
      role="link"
      aria-label={t('searchBrand', {brand})}
      onPress={() => openTab('Search', {query: brand})}
      style={styles.link}>
      <AppText weight="semibold" color="link">
        {brand}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  // The padding enlarges the touch target, and the margin cancels it in the layout.
  link: {
    minWidth: size.target,
    maxWidth: '100%',
    paddingVertical: space.gutter,
    marginVertical: -space.gutter,
  },
});
