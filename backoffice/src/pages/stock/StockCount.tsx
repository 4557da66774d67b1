import {IconButton} from '@mui/material';
import type {AdminStock} from '@patli/domain/api';
import {History} from 'lucide-react';
import {type ReactNode, useState} from 'react';
import {request} from '../../api/http';
import {reload} from '../../api/queries';
import {ChangeHistory} from '../../history/ChangeHistory';
import {useText} from '../../i18n/useText';
import {CountField} from '../../ui/CountField';
import {joinFacts} from '../../ui/Lines';
import {Modal} from '../../ui/Modal';
import {Row} from '../../ui/Row';

type StockCountProps = Pick<
  AdminStock,
  'productId' | 'productName' | 'branchId' | 'branchName' | 'qty'
>;

export const StockCount = ({
  productId,
  productName,
  branchId,
  branchName,
  qty,
}: StockCountProps): ReactNode => {
  const t = useText();
  const [showsHistory, setShowsHistory] = useState(false);
  const name = joinFacts(productName, branchName);
  const save = async (counted: number): Promise<void> => {
    await request('PUT', '/admin/stock', {body: {productId, branchId, qty: counted}});
    await reload('stock');
  };
  return (
    <Row gap={0.25} sx={{alignItems: 'start'}}>
      <CountField label={`${t('fields.qty')}: ${name}`} value={qty} onSave={save} />
      <IconButton
        aria-label={`${t('history.title')}: ${name}`}
        onClick={() => setShowsHistory(true)}
        sx={{mt: '5px'}}>
        <History />
      </IconButton>
      {showsHistory && (
        <Modal title={name} onClose={() => setShowsHistory(false)}>
          <ChangeHistory subject="stock" subjectId={`${productId}:${branchId}`} />
        </Modal>
      )}
    </Row>
  );
};
