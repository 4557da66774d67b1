import {
  Box,
  Button,
  CssBaseline,
  Drawer,
  IconButton,
  type Theme,
  useMediaQuery,
} from '@mui/material';
import {Menu as MenuIcon} from 'lucide-react';
import {type ReactNode, useState} from 'react';
import {Link} from 'react-router-dom';
import {useEveryPage} from '../api/queries';
import {useLiveOrders} from '../api/useLiveOrders';
import {useText} from '../i18n/useText';
import {ExpiredSessionDialog} from '../session/ExpiredSessionDialog';
import {gradient} from '../theme/tokens';
import {Loaded} from '../ui/Loaded';
import {Row} from '../ui/Row';
import {Wordmark} from '../ui/Wordmark';
import {Menu} from './Menu';
import {NewOrdersTag} from './NewOrdersTag';

const MENU_WIDTH = 232;

export const Layout = ({children}: {children: ReactNode}): ReactNode => {
  const t = useText();
  const isWide = useMediaQuery(theme => theme.breakpoints.up('lg'), {noSsr: true});
  const [isMenuOpen, setMenuOpen] = useState(false);
  const closeMenu = (): void => setMenuOpen(false);
  // Pages open on a branch and on the server's date, and this reply brings both.
  const branches = useEveryPage('branches');
  useLiveOrders();

  return (
    <Box sx={{display: {lg: 'flex'}, displayPrint: 'block'}}>
      <CssBaseline enableColorScheme />
      {!isWide && (
        <Row component="header" sx={{...heroSx, p: 1, displayPrint: 'none'}}>
          <IconButton
            color="inherit"
            aria-label={t('menu.title')}
            onClick={() => setMenuOpen(true)}
            sx={{p: '13px'}}>
            <MenuIcon />
          </IconButton>
          <Wordmark size={30} />
          <Button
            component={Link}
            to="/orders"
            color="inherit"
            sx={{ml: 'auto', mr: 1, gap: 1, bgcolor: 'patli.colors.heroPanel'}}>
            {t('orders.title')} <NewOrdersTag />
          </Button>
        </Row>
      )}
      <Drawer
        variant={isWide ? 'permanent' : 'temporary'}
        open={isMenuOpen}
        onClose={closeMenu}
        sx={{width: MENU_WIDTH, displayPrint: 'none'}}
        slotProps={{paper: {sx: {width: MENU_WIDTH, border: 0}}}}>
        <Box
          component="header"
          sx={{...heroSx, px: 2.5, pt: 2.25, pb: 3, borderRadius: '0 0 50% 50% / 0 0 14px 14px'}}>
          <Wordmark size={34} />
        </Box>
        <Menu onNavigate={closeMenu} />
      </Drawer>
      <Box
        component="main"
        sx={{
          flex: 1,
          minWidth: 0,
          maxWidth: 1440,
          mx: 'auto',
          p: {xs: 2, lg: 3},
          '@media print': {p: 0},
        }}>
        <Loaded query={{...branches, error: branches.data ? null : branches.error}}>
          {() => children}
        </Loaded>
      </Box>
      <ExpiredSessionDialog />
    </Box>
  );
};

const heroSx = {
  color: 'patli.colors.onFill',
  background: ({palette}: Theme) => gradient(135, palette.patli.gradients.hero),
};
