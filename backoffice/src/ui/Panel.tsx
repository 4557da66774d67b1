import {Card, Typography} from '@mui/material';
import {type ReactNode, useId} from 'react';
import {Row} from './Row';

type PanelProps = {title: string; action?: ReactNode; children: ReactNode};

export const Panel = ({title, action, children}: PanelProps): ReactNode => {
  const titleId = useId();
  return (
    <Card
      component="section"
      aria-labelledby={titleId}
      sx={{p: 3, display: 'flex', flexDirection: 'column', gap: 2}}>
      <Row spread wrap>
        <Typography id={titleId} variant="h2">
          {title}
        </Typography>
        {action}
      </Row>
      {children}
    </Card>
  );
};
