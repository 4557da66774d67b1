import {MenuItem, Select} from '@mui/material';
import type {ReactNode} from 'react';
import {useBranches} from '../api/queries';
import {useText} from '../i18n/useText';
import {useStoredBranchId} from '../session/usualBranch';

export type PickerProps = {
  label: string;
  /** The name of choosing nothing, where that is allowed. */
  none?: string;
  choices: {id: string; name: string}[];
  value: string | undefined;
  onChange: (id: string | undefined) => void;
};

export const Picker = ({label, none, choices, value, onChange}: PickerProps): ReactNode => (
  <Select
    size="small"
    displayEmpty
    value={choices.some(({id}) => id === value) ? value : ''}
    onChange={event => onChange(event.target.value || undefined)}
    inputProps={{'aria-label': label}}
    sx={{maxWidth: 280, '&& .MuiSelect-select': {pr: 4.5}}}>
    {none && <MenuItem value="">{none}</MenuItem>}
    {choices.map(({id, name}) => (
      <MenuItem key={id} value={id}>
        {name}
      </MenuItem>
    ))}
  </Select>
);

export const BranchPicker = ({
  onChange,
  ...props
}: Omit<PickerProps, 'label' | 'choices'>): ReactNode => {
  const t = useText();
  const [, storeBranchId] = useStoredBranchId();
  const selectBranch = (id?: string): void => {
    storeBranchId(id);
    onChange(id);
  };
  return (
    <Picker
      label={t('fields.branchId')}
      none={t('branches.all')}
      choices={useBranches()}
      onChange={selectBranch}
      {...props}
    />
  );
};
