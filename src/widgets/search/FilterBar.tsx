import Tag from 'lucide-react-native/icons/tag';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {FilterProps} from '../../features/search/catalogueFilter';
import {Chip, ChipRow} from '../../shared/ui/Chip';
import {SortButton} from '../product/SortButton';

const SORTS = ['relevance', 'price_asc', 'price_desc'] as const;

/** The order and "On offer", then the screen's own chips. */
export const FilterBar = ({
  filter,
  onChange,
  children,
}: FilterProps & {children: ReactNode}): ReactNode => {
  const {t} = useTranslation('search');
  return (
    <ChipRow>
      <SortButton
        options={SORTS.map(value => ({value, label: t(`sort.${value}`)}))}
        value={filter.sort ?? 'relevance'}
        onChange={sort => onChange({...filter, sort: sort === 'relevance' ? undefined : sort})}
      />
      <Chip
        role="checkbox"
        icon={Tag}
        label={t('onOffer')}
        selected={filter.onOffer}
        onPress={() => onChange({...filter, onOffer: !filter.onOffer || undefined})}
      />
      {children}
    </ChipRow>
  );
};
