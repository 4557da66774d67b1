import {Stack} from '@mui/material';
import type {LucideIcon} from 'lucide-react';
import type {ReactNode} from 'react';
import {useNotify} from 'react-admin';
import {useText} from '../i18n/useText';
import {radius} from '../theme/tokens';
import {IconBadge} from './IconBadge';
import {joinFacts, Lines} from './Lines';

type FileDropProps = {
  icon: LucideIcon;
  label: string;
  formats: string;
  maxBytes: number;
  accept: string;
  multiple?: boolean;
  disabled?: boolean;
  onPick: (files: File[]) => void;
};

/** The browser's own file input covers the whole area unseen, and takes both clicks and drops. */
export const FileDrop = ({
  icon,
  label,
  formats,
  maxBytes,
  onPick,
  ...input
}: FileDropProps): ReactNode => {
  const t = useText();
  const notify = useNotify();
  const pick = (files: File[]): void => {
    if (files.some(file => file.size > maxBytes)) notify(t('errors.too_large'), {type: 'error'});
    else if (files.length > 0) onPick(files);
  };
  return (
    <Stack component="label" sx={areaSx}>
      <IconBadge icon={icon} hue="blue" />
      <Lines
        main={label}
        detail={joinFacts(formats, t('common.sizeLimit', {megabytes: maxBytes / 2 ** 20}))}
      />
      <input
        {...input}
        type="file"
        onChange={({target}) => {
          pick([...(target.files ?? [])]);
          // Lets the same file be picked again once it has been corrected.
          target.value = '';
        }}
      />
    </Stack>
  );
};

const areaSx = {
  position: 'relative',
  alignItems: 'center',
  textAlign: 'center',
  gap: 1,
  p: 2.5,
  border: '2px dashed',
  borderColor: 'patli.colors.outline',
  borderRadius: `${radius.picture}px`,
  '&:hover, &:focus-within': {borderColor: 'patli.colors.accent'},
  input: {position: 'absolute', inset: 0, width: '100%', opacity: 0, cursor: 'pointer'},
};
