import {CATEGORIES} from '@patli/domain';
import type {AdminProduct} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {DataTable} from 'react-admin';
import {useFormat} from '../../i18n/useFormat';
import {useText} from '../../i18n/useText';
import {ActiveFilter, ChoiceFilter, SearchFilter} from '../../lists/filters';
import {ListPage} from '../../lists/ListPage';
import {desktopOnlySx, Table} from '../../lists/Table';
import {ProductLabel} from '../../ui/ProductLabel';
import {Row} from '../../ui/Row';
import {ActiveTag, Tag} from '../../ui/Tag';
import {SheetActions} from '../imports/SheetActions';

const Column = DataTable.Col<AdminProduct>;

export const ProductList = (): ReactNode => {
  const t = useText();
  const {money} = useFormat();
  const filters = (
    <>
      <SearchFilter label="products.search" />
      <ChoiceFilter
        name="category"
        label={t('fields.category')}
        none={t('products.anyCategory')}
        choices={CATEGORIES.map(id => ({id, name: t(`choices.category.${id}`)}))}
      />
      <ActiveFilter />
    </>
  );
  const tags = (product: AdminProduct): ReactNode => (
    <Row wrap gap={0.5}>
      <ActiveTag active={product.active} />
      {product.requiresPrescription && <Tag tone="warning">{t('products.prescription')}</Tag>}
    </Row>
  );
  return (
    <ListPage filters={filters} actions={<SheetActions kind="products" />}>
      <Table>
        <Column
          source="name"
          render={product => <ProductLabel of={product} to={`/products/${product.id}`} />}
        />
        <Column source="brand" sx={desktopOnlySx} />
        <Column source="category" render={({category}) => t(`choices.category.${category}`)} />
        <Column
          source="priceCents"
          align="right"
          render={({priceCents}) => <b>{money(priceCents)}</b>}
        />
        <Column source="active" label="fields.status" render={tags} />
      </Table>
    </ListPage>
  );
};
