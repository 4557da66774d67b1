import {Box, Button, Skeleton, Stack} from '@mui/material';
import {CloudOff, RotateCw} from 'lucide-react';
import type {ReactNode} from 'react';
import {errorKey} from '../api/apiError';
import {useText} from '../i18n/useText';
import {EmptyState} from './EmptyState';
import {Notice} from './Notice';

type LoadedProps<Data> = {
  query: {data?: Data; error?: unknown; refetch: () => unknown};
  children: (data: Data) => ReactNode;
};

/** A query's skeleton, its failure, or its data, which stays with a warning if a refresh fails. */
export const Loaded = <Data,>({
  query: {data, error, refetch},
  children,
}: LoadedProps<Data>): ReactNode => {
  const t = useText();
  const retry = (
    <Button variant="outlined" size="small" startIcon={<RotateCw />} onClick={() => refetch()}>
      {t('common.retry')}
    </Button>
  );
  if (data !== undefined) {
    return (
      <>
        {Boolean(error) && (
          <Box sx={{p: 1, displayPrint: 'none'}}>
            <Notice tone="warning" icon={CloudOff} action={retry}>
              {t('common.stale')}
            </Notice>
          </Box>
        )}
        {children(data)}
      </>
    );
  }
  return error ? (
    <EmptyState icon={CloudOff} hue="red" title={t('common.loadFailed')} text={t(errorKey(error))}>
      {retry}
    </EmptyState>
  ) : (
    <Stack role="progressbar" aria-label={t('ra.message.loading')} sx={{gap: 1.5, p: 2.5}}>
      {[1, 0.8, 0.6, 0.4].map(opacity => (
        <Skeleton
          key={opacity}
          variant="rounded"
          height={52}
          animation="wave"
          sx={{opacity, borderRadius: 4, bgcolor: 'patli.colors.track'}}
        />
      ))}
    </Stack>
  );
};
