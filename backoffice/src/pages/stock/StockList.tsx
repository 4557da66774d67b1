import type {AdminStock} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {DataTable} from 'react-admin';
import {useText} from '../../i18n/useText';
import {BranchFilter, ChoiceFilter, SearchFilter} from '../../lists/filters';
import {ListPage} from '../../lists/ListPage';
import {Table} from '../../lists/Table';
import {useFilter} from '../../lists/useFilter';
import {useUsualBranch} from '../../session/usualBranch';
import {ProductLabel} from '../../ui/ProductLabel';
import {SheetActions} from '../imports/SheetActions';
import {AvailableTag} from './AvailableTag';
import {StockCount} from './StockCount';

const Column = DataTable.Col<AdminStock>;

const StockTable = (): ReactNode => {
  const showsAllBranches = !useFilter('branchId').value;
  return (
    <Table rowClick={false} hover={false}>
      <Column
        source="productName"
        render={row => <ProductLabel of={row} to={`/products/${row.productId}`} />}
      />
      {showsAllBranches && <Column source="branchName" />}
      <Column source="qty" render={row => <StockCount {...row} />} />
      <Column source="reserved" align="right" />
      <Column
        source="available"
        align="right"
        render={row => <AvailableTag available={row.qty - row.reserved} />}
      />
    </Table>
  );
};

export const StockList = (): ReactNode => {
  const t = useText();
  const filters = (
    <>
      <SearchFilter label="products.search" />
      <BranchFilter />
      <ChoiceFilter
        name="low"
        label={t('stock.level')}
        none={t('stock.anyLevel')}
        choices={[{id: 'true', name: t('stock.low')}]}
      />
    </>
  );
  return (
    <ListPage
      filters={filters}
      branchId={useUsualBranch(branch => branch.active)}
      actions={<SheetActions kind="stock" />}>
      <StockTable />
    </ListPage>
  );
};
