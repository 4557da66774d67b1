import {Button, Menu, MenuItem} from '@mui/material';
import type {SheetKind, TemplateQuery} from '@patli/domain/api';
import {useMutation} from '@tanstack/react-query';
import {Download} from 'lucide-react';
import {type ReactNode, useState} from 'react';
import {useNotify} from 'react-admin';
import {errorKey, hasErrorCode} from '../../api/apiError';
import {download, shopToday} from '../../api/http';
import {useLanguage, useText} from '../../i18n/useText';

type DownloadButtonProps = {what: 'templates' | 'exports'; kind: SheetKind; branchId?: string};

const FORMATS = [
  ['xlsx', 'Excel (.xlsx)'],
  ['csv', 'CSV'],
] as const;

export const DownloadButton = ({what, kind, branchId}: DownloadButtonProps): ReactNode => {
  const t = useText();
  const language = useLanguage();
  const notify = useNotify();
  const [anchor, setAnchor] = useState<Element | null>(null);

  const {mutate, isPending} = useMutation({
    onMutate: () => setAnchor(null),
    mutationFn: async (format: TemplateQuery['format']) => {
      const name = `Patli ${t(`${kind}.title`)} ${what === 'exports' ? shopToday() : t('imports.templates')}`;
      const save = (part?: number): Promise<void> =>
        download(
          `/admin/${what}/${kind}`,
          {format, language, branchId, part},
          `${name}${part ? ` (${part})` : ''}.${format}`,
        );
      try {
        await save();
      } catch (error) {
        if (!hasErrorCode(error, 'export_in_parts')) throw error;
        const {parts} = error.details as {parts: number};
        for (let part = 1; part <= parts; part++) await save(part);
      }
    },
    onError: error => notify(errorKey(error), {type: 'error'}),
  });

  return (
    <>
      <Button
        aria-haspopup="menu"
        startIcon={<Download />}
        loading={isPending}
        onClick={event => setAnchor(event.currentTarget)}>
        {t(`imports.${what}`)}
      </Button>
      <Menu open={anchor !== null} anchorEl={anchor} onClose={() => setAnchor(null)}>
        {FORMATS.map(([format, name]) => (
          <MenuItem key={format} onClick={() => mutate(format)}>
            {name}
          </MenuItem>
        ))}
      </Menu>
    </>
  );
};
