import {Button} from '@mui/material';
import {isOpenStatus} from '@patli/domain';
import {type AdminOrder, type Tracking, trackingSchema} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {TextInput, useNotify} from 'react-admin';
import {request} from '../../api/http';
import {reload} from '../../api/queries';
import {SchemaForm} from '../../forms/SchemaForm';
import {ChangeHistory} from '../../history/ChangeHistory';
import {useText} from '../../i18n/useText';
import {Lines} from '../../ui/Lines';
import {Panel} from '../../ui/Panel';
import {Row} from '../../ui/Row';

export const TrackingPanel = ({
  order: {id, mode, status, tracking},
}: {
  order: AdminOrder;
}): ReactNode => {
  const t = useText();
  const notify = useNotify();
  const save = async (body: Tracking): Promise<void> => {
    await request('PUT', `/admin/orders/${id}/tracking`, {body});
    notify(t('orders.trackingSaved'));
    await Promise.all([reload('orders'), reload('audit')]);
  };

  const isOpen = isOpenStatus(status);
  if (mode !== 'national' || !(isOpen || tracking)) return null;
  return (
    <Panel title={t('orders.tracking')}>
      {isOpen ? (
        <SchemaForm schema={trackingSchema} defaultValues={tracking ?? {}} onSubmit={save}>
          <Row gap={1.5} sx={{alignItems: 'start'}}>
            <TextInput source="carrier" sx={{flex: 2}} />
            <TextInput source="number" sx={{flex: 3}} />
          </Row>
          <Button type="submit" variant="outlined">
            {t('orders.saveTracking')}
          </Button>
        </SchemaForm>
      ) : (
        <Lines main={tracking?.number} detail={tracking?.carrier} />
      )}
      {tracking && <ChangeHistory subject="orders" subjectId={id} />}
    </Panel>
  );
};
