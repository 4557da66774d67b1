import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFacets} from '../../features/api/catalogueApi';
import {SYMPTOM_TAGS, useTagLabel} from '../../features/catalogue/tags';
import {Chip, ChipRow} from '../../shared/ui/Chip';
import {SectionHeader} from '../../shared/ui/SectionHeader';

/** Links to medicines by symptom. Once the facets load, symptoms with no product are left out. */
export const SymptomChips = (): ReactNode => {
  const {t} = useTranslation('search');
  const navigation = useNavigation();
  const getTagLabel = useTagLabel();
  const facets = useFacets('medicine').data;
  const tags = SYMPTOM_TAGS.filter(tag => !facets || facets.tags.some(({name}) => name === tag));
  if (tags.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('bySymptom')} />
      <ChipRow>
        {tags.map(tag => (
          <Chip
            key={tag}
            label={getTagLabel(tag)}
            onPress={() => navigation.navigate('Category', {category: 'medicine', tag})}
          />
        ))}
      </ChipRow>
    </View>
  );
};
