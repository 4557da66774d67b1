import type {AdminRewardRule} from '@patli/domain/api';
import {Gift} from 'lucide-react';
import type {ReactNode} from 'react';
import {DataTable} from 'react-admin';
import {useText} from '../../i18n/useText';
import {ActiveFilter, SearchFilter} from '../../lists/filters';
import {ListPage} from '../../lists/ListPage';
import {Table} from '../../lists/Table';
import {ProductLabel} from '../../ui/ProductLabel';
import {ActiveTag, Tag} from '../../ui/Tag';

const Column = DataTable.Col<AdminRewardRule>;

export const RewardRuleList = (): ReactNode => {
  const t = useText();
  return (
    <ListPage
      filters={
        <>
          <SearchFilter label="products.search" />
          <ActiveFilter />
        </>
      }>
      <Table>
        <Column
          source="productName"
          render={rule => <ProductLabel of={rule} to={`/reward-rules/${rule.id}`} />}
        />
        <Column
          source="buyQty"
          label="reward-rules.one"
          render={({buyQty, freeQty}) => (
            <Tag tone="club" icon={Gift}>
              {t('reward-rules.terms', {buyQty, freeQty})}
            </Tag>
          )}
        />
        <Column
          source="active"
          label="fields.status"
          render={({active}) => <ActiveTag active={active} gender="feminine" />}
        />
      </Table>
    </ListPage>
  );
};
