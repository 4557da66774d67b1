import {Box, Table, TableBody, TableCell, TableHead, TableRow, Typography} from '@mui/material';
import type {ImportFault, ImportResult} from '@patli/domain/api';
import {CircleCheck} from 'lucide-react';
import type {ReactNode} from 'react';
import {Changes} from '../../history/Changes';
import type {MessageKey} from '../../i18n/messages';
import {useFormat} from '../../i18n/useFormat';
import {useText} from '../../i18n/useText';
import {radius, toneSx} from '../../theme/tokens';
import {Lines} from '../../ui/Lines';
import {Notice} from '../../ui/Notice';
import {Panel} from '../../ui/Panel';
import {Row} from '../../ui/Row';

const COUNTS = [
  ['created', 'success'],
  ['updated', 'info'],
  ['unchanged', 'neutral'],
] as const;

const Report = ({titles, rows}: {titles: MessageKey[]; rows: ReactNode[][]}): ReactNode => {
  const t = useText();
  return (
    <Box sx={{mx: -2.5}}>
      <Table>
        <TableHead>
          <TableRow>
            {titles.map(title => (
              <TableCell key={title}>{t(title)}</TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {rows.map((cells, row) => (
            <TableRow key={row}>
              {cells.map((cell, column) => (
                <TableCell key={column}>{cell}</TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </Box>
  );
};

export const ImportFaults = ({faults}: {faults: ImportFault[]}): ReactNode => {
  const t = useText();
  return (
    <Panel title={t('imports.faultCount', {smart_count: faults.length})}>
      <Notice tone="error">{t('errors.import_refused')}</Notice>
      <Report
        titles={['imports.row', 'imports.column', 'imports.cause']}
        rows={faults.map(({row, column, code, value = '', other = ''}) => [
          row ?? '—',
          column ?? '—',
          t(`importFaults.${code}`, {value, other}),
        ])}
      />
    </Panel>
  );
};

type ImportSummaryProps = {result: ImportResult; isPreview: boolean; children: ReactNode};

export const ImportSummary = ({result, isPreview, children}: ImportSummaryProps): ReactNode => {
  const t = useText();
  const {number} = useFormat();
  const {sample, ignoredColumns} = result;
  const changed = result.created + result.updated;
  if (changed + result.unchanged === 0)
    return <Notice tone="warning">{t('imports.noRows')}</Notice>;
  return (
    <Panel
      title={t(isPreview ? 'imports.preview' : 'imports.result')}
      action={changed > 0 && children}>
      {(changed === 0 || !isPreview) && (
        <Notice tone="success" icon={CircleCheck}>
          {t(changed === 0 ? 'imports.nothingChanges' : 'imports.applied')}
        </Notice>
      )}
      <Row>
        {COUNTS.map(([name, tone]) => (
          <Box
            key={name}
            sx={{...toneSx(tone), flex: 1, px: 2, py: 1.5, borderRadius: `${radius.picture}px`}}>
            <Typography variant="h1" component="p">
              {number(result[name])}
            </Typography>{' '}
            {t(`fields.${name}`)}
          </Box>
        ))}
      </Row>
      {ignoredColumns.length > 0 && (
        <Notice tone="warning">{t('imports.ignored', {columns: ignoredColumns.join(', ')})}</Notice>
      )}
      {changed > 0 && (
        <Report
          titles={['imports.row', 'imports.record', 'fields.changes']}
          rows={sample.map(step => [
            step.row,
            <Lines main={step.label} detail={t(`history.actions.${step.action}`)} />,
            <Changes {...step} />,
          ])}
        />
      )}
      {changed > sample.length && (
        <Typography color="textSecondary">
          {t('imports.andMore', {count: number(changed - sample.length)})}
        </Typography>
      )}
    </Panel>
  );
};
