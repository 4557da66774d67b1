import {CircularProgress, TextField} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {Check} from 'lucide-react';
import {type ReactNode, useState} from 'react';
import {ApiError, errorKey} from '../api/apiError';
import {useText} from '../i18n/useText';

type CountFieldProps = {label: string; value: number; onSave: (count: number) => Promise<unknown>};

/** A whole number edited in place. Enter or leaving it saves, and Escape puts it back. */
export const CountField = ({label, value, onSave}: CountFieldProps): ReactNode => {
  const t = useText();
  const [typed, setTyped] = useState<string | null>(null);
  const save = useMutation({
    mutationFn: async (text: string) => {
      if (!/^(\d+|\d{1,3}(,\d{3})+)$/.test(text)) throw new ApiError({code: 'not_a_count'});
      await onSave(Number(text.replaceAll(',', '')));
    },
    onSuccess: () => setTyped(null),
  });
  const edit = (text: string | null): void => {
    save.reset();
    setTyped(text);
  };
  const commit = (): void => {
    if (typed !== null && !save.isPending) save.mutate(typed.trim());
  };

  return (
    <TextField
      value={typed ?? value}
      error={save.isError}
      helperText={save.isError && t(errorKey(save.error))}
      onChange={event => edit(event.target.value)}
      onFocus={event => event.target.select()}
      onBlur={commit}
      onKeyDown={({key}) => {
        if (key === 'Enter') commit();
        if (key === 'Escape') edit(null);
      }}
      slotProps={{
        htmlInput: {'aria-label': label, inputMode: 'numeric', readOnly: save.isPending},
        formHelperText: {role: 'alert', sx: {mx: 0}},
        input: {
          startAdornment: save.isPending ? (
            <CircularProgress size={16} aria-label={t('common.saving')} sx={{flexShrink: 0}} />
          ) : (
            save.isSuccess && <Check role="img" aria-label={t('ra.notification.updated')} />
          ),
        },
      }}
      sx={{
        width: 104,
        flexShrink: 0,
        input: {textAlign: 'right', fontWeight: 600},
        '.lucide': {color: 'success.main'},
      }}
    />
  );
};
