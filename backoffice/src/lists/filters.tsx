import {InputAdornment, TextField} from '@mui/material';
import {MAX_SEARCH_LENGTH} from '@patli/domain';
import {Search} from 'lucide-react';
import {type ReactNode, useEffect, useEffectEvent, useState} from 'react';
import {useListContext} from 'react-admin';
import type {Query} from '../api/http';
import type {MessageKey} from '../i18n/messages';
import {useText} from '../i18n/useText';
import {BranchPicker, Picker, type PickerProps} from '../ui/Picker';
import {useFilter} from './useFilter';

const TYPING_PAUSE_MS = 300;

type SearchFilterProps = {
  label: MessageKey;
  /** Other filters that a search sets. */
  widening?: Query;
};

export const SearchFilter = ({label, widening}: SearchFilterProps): ReactNode => {
  const t = useText();
  const {filterValues, setFilters} = useListContext();
  const applied: string = filterValues.q ?? '';
  const [typed, setTyped] = useState<string | null>(null);
  if (typed === applied) setTyped(null);

  const apply = useEffectEvent((q: string) => setFilters({...filterValues, ...(q && widening), q}));
  useEffect(() => {
    if (typed === null) return;
    const timer = setTimeout(() => apply(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <TextField
      type="search"
      placeholder={t(label)}
      value={typed ?? applied}
      onChange={event => setTyped(event.target.value)}
      slotProps={{
        htmlInput: {'aria-label': t(label), maxLength: MAX_SEARCH_LENGTH},
        input: {
          startAdornment: (
            <InputAdornment position="start">
              <Search />
            </InputAdornment>
          ),
        },
      }}
      sx={{flex: '1 1 240px', maxWidth: 380}}
    />
  );
};

type ChoiceFilterProps = {name: string} & Omit<PickerProps, 'value' | 'onChange'>;

export const ChoiceFilter = ({name, ...picker}: ChoiceFilterProps): ReactNode => (
  <Picker {...picker} {...useFilter(name)} />
);

export const BranchFilter = (): ReactNode => <BranchPicker {...useFilter('branchId')} />;

export const ActiveFilter = (): ReactNode => {
  const t = useText();
  const choices = [
    {id: 'true', name: t('list.onlyActive')},
    {id: 'false', name: t('list.onlyInactive')},
  ];
  return (
    <ChoiceFilter
      name="active"
      label={t('fields.status')}
      none={t('list.anyState')}
      choices={choices}
    />
  );
};
