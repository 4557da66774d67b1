import {Stack} from '@mui/material';
import type {AdminProduct, AdminStock} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {useRecordContext} from 'react-admin';
import {useBranches, useEveryPage} from '../../api/queries';
import {useText} from '../../i18n/useText';
import {Lines} from '../../ui/Lines';
import {Loaded} from '../../ui/Loaded';
import {Panel} from '../../ui/Panel';
import {Row} from '../../ui/Row';
import {StockCount} from '../stock/StockCount';

/** Every branch, also those that have never stocked the product. */
export const ProductStock = (): ReactNode => {
  const t = useText();
  const {id: productId, name: productName} = useRecordContext<AdminProduct>()!;
  const branches = useBranches();
  const stock = useEveryPage<AdminStock>('stock', {productId});
  return (
    <Panel title={t('stock.title')}>
      <Loaded query={stock}>
        {rows => (
          <Stack sx={{gap: 1, maxHeight: 390, overflowY: 'auto', mr: -1.5, typography: 'body2'}}>
            {branches.map(({id: branchId, name: branchName}) => {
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
    </Panel>
  );
};
