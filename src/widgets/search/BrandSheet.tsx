import {foldText} from '@patli/domain';
import type {Facets} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../shared/theme/metrics';
import {Chip} from '../../shared/ui/Chip';
import {Sheet} from '../../shared/ui/Sheet';

type BrandSheetProps = {
  visible: boolean;
  brands: Facets['brands'];
  chosen?: string;
  onChoose: (brand: string | undefined) => void;
  onClose: () => void;
};

export const BrandSheet = ({
  visible,
  brands,
  chosen,
  onChoose,
  onClose,
}: BrandSheetProps): ReactNode => {
  const {t} = useTranslation('search');
  const names = brands.map(({name}) => name).sort((a, b) => (foldText(a) < foldText(b) ? -1 : 1));
  return (
    <Sheet visible={visible} title={t('brand')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('brand')} style={styles.names}>
        {[undefined, ...names].map(name => (
          <Chip
            key={name ?? ''}
            role="radio"
            ground="field"
            label={name ?? t('allBrands')}
            selected={name === chosen}
            onPress={() => {
              onClose();
              onChoose(name);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({names: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm}});
