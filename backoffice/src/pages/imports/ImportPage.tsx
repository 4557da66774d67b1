import {Button, LinearProgress, Stack, Typography} from '@mui/material';
import {
  IMPORT_KINDS,
  type ImportFault,
  type ImportKind,
  type ImportProgress,
  MAX_IMPORT_BYTES,
  MAX_SHEET_ROWS,
} from '@patli/domain/api';
import {FileSpreadsheet} from 'lucide-react';
import {type ReactNode, useState} from 'react';
import {Link, useNavigate, useParams} from 'react-router-dom';
import {hasErrorCode} from '../../api/apiError';
import {useFormat} from '../../i18n/useFormat';
import {useText} from '../../i18n/useText';
import {FileDrop} from '../../ui/FileDrop';
import {Lines} from '../../ui/Lines';
import {ErrorNotice} from '../../ui/Notice';
import {Columns, Page} from '../../ui/Page';
import {Panel} from '../../ui/Panel';
import {BranchPicker} from '../../ui/Picker';
import {Pills} from '../../ui/Pills';
import {Row} from '../../ui/Row';
import {DownloadButton} from './DownloadButton';
import {ImportFaults, ImportSummary} from './ImportReport';
import {useImport} from './useImport';

const SHEET_FILES = {formats: 'Excel (.xlsx), CSV', accept: '.xlsx,.csv,.tsv,.txt'};
const GEONAMES_FILES = {formats: 'MX.zip, MX.txt', accept: '.zip,.txt'};

const Progress = ({phase, done, total}: ImportProgress): ReactNode => {
  const t = useText();
  const {number} = useFormat();
  const text =
    total > 0
      ? t('imports.saving', {done: number(done), total: number(total)})
      : t(phase === 'waiting' ? 'imports.sending' : 'imports.checking');
  return (
    <Stack sx={{gap: 1}}>
      <Typography role="status">{text}</Typography>
      <LinearProgress
        aria-label={text}
        {...(total > 0 && {variant: 'determinate', value: (100 * done) / total})}
      />
    </Stack>
  );
};

const Guide = ({kind}: {kind: ImportKind}): ReactNode => {
  const t = useText();
  const {number} = useFormat();
  return (
    <Panel title={t('imports.guide')}>
      <Typography variant="body2">{t(`imports.guides.${kind}`)}</Typography>
      {kind !== 'postcodes' && (
        <>
          <Lines
            main={t('imports.rules')}
            detail={t('imports.rulesText', {rows: number(MAX_SHEET_ROWS)})}
          />
          <Row wrap sx={{mx: -1.5}}>
            <DownloadButton what="templates" kind={kind} />
            <DownloadButton what="exports" kind={kind} />
          </Row>
        </>
      )}
    </Panel>
  );
};

const Importer = ({kind}: {kind: ImportKind}): ReactNode => {
  const t = useText();
  const [branchId, setBranchId] = useState<string>();
  const {run, progress, start} = useImport(kind);
  const {variables: attempt, data: result, error} = run;

  // A copy in memory, so that what is applied is what was previewed even if the file changes.
  const preview = async (picked: File): Promise<void> =>
    start({file: new File([await picked.arrayBuffer()], picked.name), dryRun: true, branchId});
  const chooseBranch = (id: string | undefined): void => {
    setBranchId(id);
    if (attempt?.dryRun) start({...attempt, branchId: id});
  };

  return (
    <Columns aside={<Guide kind={kind} />}>
      <Panel
        title={attempt?.file.name ?? t('imports.file')}
        action={
          kind === 'stock' && (
            <BranchPicker
              none={t('imports.branchInFile')}
              value={branchId}
              onChange={chooseBranch}
            />
          )
        }>
        <FileDrop
          {...(kind === 'postcodes' ? GEONAMES_FILES : SHEET_FILES)}
          icon={FileSpreadsheet}
          label={t(attempt ? 'imports.pickAnother' : 'imports.pick')}
          maxBytes={MAX_IMPORT_BYTES}
          disabled={run.isPending}
          onPick={([file]) => preview(file!)}
        />
        {run.isPending && <Progress {...progress} />}
      </Panel>
      {hasErrorCode(error, 'import_refused') ? (
        <ImportFaults faults={error.details as ImportFault[]} />
      ) : (
        <ErrorNotice
          error={error}
          action={
            attempt && (
              <Button color="error" size="small" onClick={() => start(attempt)}>
                {t('common.retry')}
              </Button>
            )
          }
        />
      )}
      {result && attempt && (
        <ImportSummary result={result} isPreview={attempt.dryRun}>
          {attempt.dryRun ? (
            <Button variant="contained" onClick={() => start({...attempt, dryRun: false})}>
              {t('imports.apply')}
            </Button>
          ) : (
            kind !== 'postcodes' && (
              <Button component={Link} to={`/${kind}`} variant="outlined">
                {t('imports.seeResult')}
              </Button>
            )
          )}
        </ImportSummary>
      )}
    </Columns>
  );
};

export const ImportPage = (): ReactNode => {
  const t = useText();
  const navigate = useNavigate();
  const params = useParams();
  const kind = IMPORT_KINDS.find(name => name === params.kind) ?? 'products';
  return (
    <Page title={t('imports.title')} subtitle={t('imports.about')}>
      <Pills
        label={t('imports.kind')}
        choices={IMPORT_KINDS.map(id => ({id, name: t(`${id}.title`)}))}
        value={kind}
        onChange={next => navigate(`/imports/${next}`)}
      />
      <Importer key={kind} kind={kind} />
    </Page>
  );
};
