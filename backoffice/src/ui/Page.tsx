import {Box, IconButton, Stack, Typography} from '@mui/material';
import {ChevronLeft} from 'lucide-react';
import {type ReactNode, useEffect} from 'react';
import {Link} from 'react-router-dom';
import {useText} from '../i18n/useText';
import {Row} from './Row';

type PageProps = {
  title: string;
  subtitle?: ReactNode;
  backTo?: string;
  actions?: ReactNode;
  children: ReactNode;
};

export const Page = ({title, subtitle, backTo, actions, children}: PageProps): ReactNode => {
  const t = useText();
  useEffect(() => void window.scrollTo(0, 0), []);
  return (
    <Stack sx={{gap: 2, displayPrint: 'block'}}>
      <title>{`${title} · Patli`}</title>
      <Row wrap gap={1.5} sx={{displayPrint: 'none', minHeight: 60}}>
        {backTo && (
          <IconButton
            component={Link}
            to={backTo}
            aria-label={t('common.back')}
            sx={{bgcolor: 'background.paper', p: '13px'}}>
            <ChevronLeft />
          </IconButton>
        )}
        <Box sx={{flex: '1 1 240px', minWidth: 0, overflowWrap: 'anywhere'}}>
          <Typography variant="h1">{title}</Typography>
          {subtitle && (
            <Typography component="div" color="textSecondary" sx={{mt: 0.5}}>
              {subtitle}
            </Typography>
          )}
        </Box>
        {actions && <Row wrap>{actions}</Row>}
      </Row>
      {children}
    </Stack>
  );
};

type ColumnsProps = {aside: ReactNode; fitsTablet?: boolean; children: ReactNode};

/** A wide column and a narrow one, stacked on a small screen. */
export const Columns = ({aside, fitsTablet, children}: ColumnsProps): ReactNode => (
  <Box
    sx={{
      display: 'grid',
      gap: 2,
      alignItems: 'start',
      gridTemplateColumns: 'minmax(0, 1fr)',
      [`@media (min-width: ${fitsTablet ? 768 : 1000}px)`]: {
        gridTemplateColumns: 'minmax(0, 1fr) min(340px, 38%)',
      },
    }}>
    <Stack sx={{gap: 2}}>{children}</Stack>
    <Stack sx={{gap: 2}}>{aside}</Stack>
  </Box>
);
