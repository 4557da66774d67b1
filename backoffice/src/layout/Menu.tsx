import {Box, ButtonBase, Stack, Typography} from '@mui/material';
import {CircleUserRound, type LucideIcon} from 'lucide-react';
import type {ReactNode} from 'react';
import {NavLink} from 'react-router-dom';
import {useText} from '../i18n/useText';
import {radius, toneSx} from '../theme/tokens';
import {NewOrdersTag} from './NewOrdersTag';
import {MENU, SECTION_ICONS} from './sections';

export const Menu = ({onNavigate}: {onNavigate: () => void}): ReactNode => {
  const t = useText();
  const item = (to: string, Icon: LucideIcon, name: string): ReactNode => (
    <ButtonBase key={to} component={NavLink} to={to} onClick={onNavigate} sx={itemSx}>
      <Icon />
      <Box component="span" sx={{flex: 1}}>
        {name}
      </Box>
      {to === '/orders' && <NewOrdersTag />}
    </ButtonBase>
  );

  return (
    <Stack component="nav" aria-label={t('menu.title')} sx={{flex: 1, gap: 1.5, p: 1.5}}>
      {MENU.map(({group, sections}) => (
        <Stack key={group} role="group" aria-label={t(`menu.${group}`)}>
          <Typography aria-hidden variant="caption" color="textSecondary" sx={{px: 1.5, pb: 0.5}}>
            {t(`menu.${group}`)}
          </Typography>
          {sections.map(section =>
            item(
              section === 'today' ? '/' : `/${section}`,
              SECTION_ICONS[section],
              t(`${section}.title`),
            ),
          )}
        </Stack>
      ))}
      <Stack sx={{mt: 'auto', pt: 1, borderTop: 1, borderColor: 'divider'}}>
        {item('/account', CircleUserRound, t('account.title'))}
      </Stack>
    </Stack>
  );
};

const itemSx = {
  gap: 1.25,
  minHeight: {xs: 44, lg: 37},
  pl: 1.5,
  pr: 0.75,
  borderRadius: radius.pill,
  fontWeight: 500,
  '&:hover': {bgcolor: 'patli.colors.field'},
  '&:not(.active) > .lucide': {color: 'patli.colors.quiet'},
  '&.active': {...toneSx('info'), fontWeight: 600},
};
