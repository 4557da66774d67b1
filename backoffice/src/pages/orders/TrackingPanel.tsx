import {Button} from '@mui/material';
import {isOpenStatus} from '@patli/domain';
import {type AdminOrder, type Tracking, trackingSchema} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {TextInput, useNotify} from 'react-admin';
import {request} from '../../api/http';
import {reload} from '../../api/queries';
import {SchemaForm} from '../../forms/SchemaForm';
import {useText} from '../../i18n/useText';
import {Lines} from '../../ui/Lines';
import {Panel} from '../../ui/Panel';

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
    await reload('orders');
  };

  if (mode !== 'national') return null;
  if (!isOpenStatus(status)) {
    return (
      tracking && (
        <Panel title={t('orders.tracking')}>
          <Lines main={tracking.number} detail={tracking.carrier} />
        </Panel>
      )
    );
  }
  return (
    <Panel title={t('orders.tracking')}>
      <SchemaForm schema={trackingSchema} defaultValues={tracking ?? {}} onSubmit={save}>
        <TextInput source="carrier" />
        <TextInput source="number" />
        <Button type="submit" variant="outlined" fullWidth>
          {t('orders.saveTracking')}
        </Button>
      </SchemaForm>
    </Panel>
  );
};
