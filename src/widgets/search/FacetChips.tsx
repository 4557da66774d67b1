import type {Category} from '@patli/domain';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFacets} from '../../features/api/catalogueApi';
import {findTagKey, useTagLabel} from '../../features/catalogue/tags';
import {useLanguage} from '../../features/localisation/language';
import type {FilterProps} from '../../features/search/catalogueFilter';
import {Chip} from '../../shared/ui/Chip';
import {BrandSheet} from './BrandSheet';

const MOST_TAGS = 12;

/** Narrows a category by brand, or by one of its commonest tags. */
export const FacetChips = ({
  category,
  filter,
  onChange,
}: FilterProps & {category: Category}): ReactNode => {
  const {t} = useTranslation('search');
  const language = useLanguage();
  const labelOf = useTagLabel();
  const {brands = [], tags = []} = useFacets(category).data ?? {};
  const [isPicking, setPicking] = useState(false);
  // The tag that led here goes first, where it can be seen without scrolling.
  const [leading] = useState(filter.tag ? [filter.tag] : []);
  // The shop's own tags are Spanish words.
  const readable = tags.map(({name}) => name).filter(tag => language === 'es' || findTagKey(tag));
  const shownTags = new Set([...leading, ...readable.slice(0, MOST_TAGS)]);

  return (
    <>
      {(brands.length > 1 || filter.brand !== undefined) && (
        <Chip
          icon={SlidersHorizontal}
          label={filter.brand ?? t('brand')}
          selected={filter.brand !== undefined}
          onPress={() => setPicking(true)}
        />
      )}
      {[...shownTags].map(tag => (
        <Chip
          key={tag}
          role="checkbox"
          label={labelOf(tag)}
          selected={tag === filter.tag}
          onPress={() => onChange({...filter, tag: tag === filter.tag ? undefined : tag})}
        />
      ))}
      <BrandSheet
        visible={isPicking}
        brands={brands}
        chosen={filter.brand}
        onChoose={brand => onChange({...filter, brand})}
        onClose={() => setPicking(false)}
      />
    </>
  );
};
