import {Button, Stack} from '@mui/material';
import type {AdminProduct, AdminStock} from '@patli/domain/api';
import {type ReactNode, useState} from 'react';
import {useRecordContext} from 'react-admin';
import {useBranches, useEveryPage} from '../../api/queries';
import {useText} from '../../i18n/useText';
import {useUsualBranch} from '../../session/usualBranch';
import {Lines} from '../../ui/Lines';
import {Loaded} from '../../ui/Loaded';
import {Panel} from '../../ui/Panel';
import {Row} from '../../ui/Row';
import {StockCount} from '../stock/StockCount';

const COLLAPSED_ROW_COUNT = 6;

/** Lists every branch, this computer's first, including those that have no stock row. */
export const ProductStock = (): ReactNode => {
  const t = useText();
  const {id: productId, name: productName} = useRecordContext<AdminProduct>()!;
  const branches = useBranches();
  const stock = useEveryPage<AdminStock>('stock', {productId});
  const usualBranchId = useUsualBranch();
  const [isExpanded, setExpanded] = useState(false);
  const visibleBranches = [
    ...branches.filter(({id}) => id === usualBranchId),
    ...branches.filter(({id}) => id !== usualBranchId),
  ].slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT);
  return (
    <Panel title={t('stock.title')}>
      <Loaded query={stock}>
        {rows => (
          <Stack sx={{gap: 1, mr: -1.5, typography: 'body2'}}>
            {visibleBranches.map(({id: branchId, name: branchName}) => {
              const {qty = 0, reserved = 0} = rows.find(row => row.branchId === branchId) ?? {};
              return (
                <Row key={branchId} spread>
                  <Lines
                    main={branchName}
                    detail={reserved > 0 && `${t('fields.reserved')}: ${reserved}`}
                  />
                  <StockCount {...{productId, productName, branchId, branchName, qty}} />
                </Row>
              );
            })}
          </Stack>
        )}
      </Loaded>
      {visibleBranches.length < branches.length && (
        <Button size="small" variant="outlined" onClick={() => setExpanded(true)}>
          {t('branches.showAll', {count: branches.length})}
        </Button>
      )}
    </Panel>
  );
};
