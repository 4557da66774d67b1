import type {Category} from '@patli/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {CATEGORY_LOOKS} from '../../features/catalogue/categoryLooks';
import {openTab} from '../../features/navigation/navigationRef';
import {EmptyState} from '../../shared/ui/EmptyState';

export const EmptyAisle = ({category}: {category: Category}): ReactNode => {
  const {t} = useTranslation('search');
  const {icon, hue} = CATEGORY_LOOKS[category];
  return (
    <EmptyState
      inline
      icon={icon}
      hue={hue}
      title={t('emptyAisle.title')}
      text={t('emptyAisle.text')}
      action={{label: t('field'), onPress: () => openTab('Search', {focus: true})}}
    />
  );
};
