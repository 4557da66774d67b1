import {Box, Button, Typography} from '@mui/material';
import {useIsMutating} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useFormState} from 'react-hook-form';
import {Link} from 'react-router-dom';
import type {MessageKey} from '../i18n/messages';
import {useText} from '../i18n/useText';
import {ActionBar} from '../ui/ActionBar';
import {Panel} from '../ui/Panel';

/** Spread on an input that takes both of a `Fields` panel's columns. */
export const WIDE = {sx: {gridColumn: '1 / -1'}};

/** Saving waits for mutations with this key, whose results belong in the form. */
export const FORM_UPLOAD = ['formUpload'];

export const Fields = ({title, children}: {title: MessageKey; children: ReactNode}): ReactNode => {
  const t = useText();
  return (
    <Panel title={t(title)}>
      <Box
        sx={{
          display: 'grid',
          columnGap: 2,
          rowGap: 1.5,
          gridTemplateColumns: {sm: 'repeat(2, minmax(0, 1fr))'},
        }}>
        {children}
      </Box>
    </Panel>
  );
};

type SaveBarProps = {cancelTo?: string; children?: ReactNode};

export const SaveBar = ({cancelTo, children}: SaveBarProps): ReactNode => {
  const t = useText();
  const {dirtyFields, isSubmitting} = useFormState();
  const isUploading = useIsMutating({mutationKey: FORM_UPLOAD}) > 0;
  return (
    <ActionBar>
      {children}
      <Typography variant="body2" color="textSecondary" sx={{ml: 'auto'}}>
        {Object.keys(dirtyFields).length > 0 && t('form.unsaved')}
      </Typography>
      {cancelTo && (
        <Button component={Link} to={cancelTo}>
          {t('common.cancel')}
        </Button>
      )}
      <Button
        type="submit"
        variant="contained"
        loading={isSubmitting || isUploading}
        sx={{minWidth: 140}}>
        {t('common.save')}
      </Button>
    </ActionBar>
  );
};
