import {Box, Button, Typography} from '@mui/material';
import type {AdminProduct, Today} from '@patli/domain/api';
import {Pill} from 'lucide-react';
import type {ReactNode} from 'react';
import {useReference} from 'react-admin';
import {Link} from 'react-router-dom';
import {useText} from '../../i18n/useText';
import {filteredList} from '../../lists/useFilter';
import {IconBadge} from '../../ui/IconBadge';
import {joinFacts, Lines} from '../../ui/Lines';
import {Panel} from '../../ui/Panel';
import {Row} from '../../ui/Row';
import {AvailableTag} from '../stock/AvailableTag';

type LowStockRowProps = {lowest: Today['lowStock'][number]; branchCount: number};

const MAX_PRODUCT_COUNT = 6;

const LowStockRow = ({lowest, branchCount}: LowStockRowProps): ReactNode => {
  const t = useText();
  const {productId: id, name, sku, branchName, availableQty} = lowest;
  const {referenceRecord: product} = useReference<AdminProduct>({reference: 'products', id});
  const branches = branchCount > 1 ? t('today.branchCount', {count: branchCount}) : branchName;
  return (
    <Row gap={1.5}>
      <IconBadge icon={Pill} hue="blue" picture={product?.thumbnailUrl} />
      <Lines main={name} detail={joinFacts(sku, branches)} to={`/products/${id}`} />
      <Box sx={{ml: 'auto'}}>
        <AvailableTag available={availableQty} />
      </Box>
    </Row>
  );
};

export const LowStockPanel = ({today, branchId}: {today: Today; branchId?: string}): ReactNode => {
  const t = useText();
  const rowsByProduct = [...Map.groupBy(today.lowStock, row => row.productId)];
  return (
    <Panel
      title={t('stock.low')}
      action={
        <Button component={Link} to={filteredList('stock', {low: 'true', branchId})} size="small">
          {t('common.seeAll')}
        </Button>
      }>
      {today.lowStock.length === 0 && (
        <Typography color="textSecondary">{t('today.wellStocked')}</Typography>
      )}
      {rowsByProduct.slice(0, MAX_PRODUCT_COUNT).map(([productId, rows]) => (
        <LowStockRow key={productId} lowest={rows[0]!} branchCount={rows.length} />
      ))}
    </Panel>
  );
};
