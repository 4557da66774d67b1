import {Button} from '@mui/material';
import type {SheetKind} from '@patli/domain/api';
import {Upload} from 'lucide-react';
import type {ReactNode} from 'react';
import {Link} from 'react-router-dom';
import {useText} from '../../i18n/useText';
import {useFilter} from '../../lists/useFilter';
import {DownloadButton} from './DownloadButton';

export const SheetActions = ({kind}: {kind: SheetKind}): ReactNode => {
  const t = useText();
  return (
    <>
      <DownloadButton what="exports" kind={kind} branchId={useFilter('branchId').value} />
      <Button component={Link} to={`/imports/${kind}`} startIcon={<Upload />}>
        {t('imports.title')}
      </Button>
    </>
  );
};
