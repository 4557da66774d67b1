import {Box, ButtonBase} from '@mui/material';
import type {ReactNode} from 'react';
import {radius, toneSx} from '../theme/tokens';
import {Row} from './Row';

type PillsProps<Id> = {
  label: string;
  choices: {id: Id; name: string; count?: number; isUrgent?: boolean}[];
  value: Id | undefined;
  onChange: (id: Id) => void;
};

export const Pills = <Id extends string>({
  label,
  choices,
  value,
  onChange,
}: PillsProps<Id>): ReactNode => (
  <Row role="group" aria-label={label} wrap gap={0.75}>
    {choices.map(({id, name, count, isUrgent = false}) => (
      <ButtonBase
        key={id}
        aria-pressed={id === value}
        onClick={() => onChange(id)}
        sx={[pillSx, isUrgent && toneSx('error')]}>
        {name}{' '}
        {Boolean(count) && (
          <Box component="b" sx={{ml: 0.75}}>
            {count}
          </Box>
        )}
      </ButtonBase>
    ))}
  </Row>
);

const pillSx = {
  minHeight: 40,
  px: 1.75,
  borderRadius: radius.pill,
  typography: 'body2',
  fontWeight: 500,
  bgcolor: 'patli.colors.track',
  '&[aria-pressed=true]': {color: 'patli.colors.onFill', bgcolor: 'patli.colors.selected'},
};
