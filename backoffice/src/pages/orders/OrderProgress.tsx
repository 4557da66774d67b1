import {Box, Card} from '@mui/material';
import type {AdminOrder} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {useText} from '../../i18n/useText';
import {radius} from '../../theme/tokens';

const STEPS = ['confirmed', 'preparing', 'out_for_delivery', 'delivered'] as const;

/** Renders nothing for an unpaid or cancelled order. */
export const OrderProgress = ({status}: Pick<AdminOrder, 'status'>): ReactNode => {
  const t = useText();
  const currentIndex = STEPS.findIndex(step => step === status);
  if (currentIndex === -1) return null;
  return (
    <Card component="ol" aria-label={t('fields.status')} sx={listSx}>
      {STEPS.map((step, index) => (
        <li key={step} aria-current={index === currentIndex && 'step'}>
          <Box
            sx={{...barSx, bgcolor: `patli.colors.${index <= currentIndex ? 'accent' : 'track'}`}}
          />
          {t(`choices.status.${step}`)}
        </li>
      ))}
    </Card>
  );
};

const listSx = {
  display: 'flex',
  gap: 0.75,
  m: 0,
  px: 3,
  pt: 2.5,
  pb: 2,
  listStyle: 'none',
  li: {flex: 1, typography: 'body2', color: 'text.secondary'},
  '[aria-current=step]': {color: 'text.primary', fontWeight: 600},
};
const barSx = {height: 8, mb: 1, borderRadius: radius.pill};
