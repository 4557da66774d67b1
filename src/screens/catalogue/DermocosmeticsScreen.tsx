import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useCatalogue} from '../../features/api/catalogueApi';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';
import {BoutiqueFront} from '../../widgets/dermocosmetics/BoutiqueFront';
import {ProductGrid} from '../../widgets/product/ProductGrid';
import {EmptyAisle} from '../../widgets/search/EmptyAisle';
import {SearchButton} from '../../widgets/search/SearchButton';

const category = 'dermocosmetic';

export const DermocosmeticsScreen = (): ReactNode => {
  const {t} = useTranslation(['search', 'catalogue']);
  const list = useCatalogue({category});
  // With nothing to show, the reason takes the whole screen.
  const isOpen = list.products ? list.products.length > 0 : list.query.isFetching;

  return (
    <Screen>
      <ScreenHeader title={t(`catalogue:categories.${category}`)} trailing={<SearchButton />} />
      <ProductGrid
        list={list}
        header={
          isOpen ? <BoutiqueFront products={list.firstPage?.items ?? list.products} /> : undefined
        }
        empty={<EmptyAisle category={category} />}
      />
    </Screen>
  );
};
