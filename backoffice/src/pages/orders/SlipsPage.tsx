import {Button} from '@mui/material';
import type {AdminOrder} from '@patli/domain/api';
import {Printer} from 'lucide-react';
import type {ReactNode} from 'react';
import {useParams} from 'react-router-dom';
import {useEveryPage} from '../../api/queries';
import {useText} from '../../i18n/useText';
import {Loaded} from '../../ui/Loaded';
import {Page} from '../../ui/Page';
import {Row} from '../../ui/Row';
import {Slip} from './Slip';

export const SlipsPage = (): ReactNode => {
  const t = useText();
  const {ids = ''} = useParams();
  const count = ids.split(',').length;
  const query = useEveryPage<AdminOrder>('orders', {ids, sort: 'promisedAt'});
  return (
    <Page
      title={t('slip.title', {smart_count: count})}
      subtitle={t('slip.about')}
      backTo={count === 1 ? `/orders/${ids}/show` : '/orders'}
      actions={
        <Button
          variant="contained"
          startIcon={<Printer />}
          disabled={!query.data}
          onClick={() => window.print()}>
          {t('slip.print')}
        </Button>
      }>
      <Loaded query={query}>
        {orders => (
          <Row
            wrap
            gap={2}
            sx={{alignItems: 'start', justifyContent: 'center', displayPrint: 'block'}}>
            {orders.map(order => (
              <Slip key={order.id} order={order} />
            ))}
          </Row>
        )}
      </Loaded>
    </Page>
  );
};
