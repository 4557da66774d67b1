import {Button, CssBaseline} from '@mui/material';
import {TriangleAlert} from 'lucide-react';
import type {ReactNode} from 'react';
import {useText} from '../i18n/useText';
import {EmptyState} from '../ui/EmptyState';

export const CrashPage = (): ReactNode => {
  const t = useText();
  return (
    <main>
      <CssBaseline enableColorScheme />
      <EmptyState
        icon={TriangleAlert}
        hue="red"
        title={t('common.crashed')}
        text={t('common.crashedText')}>
        <Button href="./" variant="contained">
          {t('common.restart')}
        </Button>
      </EmptyState>
    </main>
  );
};
