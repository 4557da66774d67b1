import {Button} from '@mui/material';
import {Compass} from 'lucide-react';
import type {ReactNode} from 'react';
import {Link} from 'react-router-dom';
import {useText} from '../i18n/useText';
import {EmptyState} from '../ui/EmptyState';

export const NotFoundPage = (): ReactNode => {
  const t = useText();
  return (
    <EmptyState icon={Compass} title={t('common.noPage')} text={t('errors.not_found')}>
      <Button component={Link} to="/orders" variant="contained">
        {t('orders.see')}
      </Button>
    </EmptyState>
  );
};
