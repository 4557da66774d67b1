import {Button} from '@mui/material';
import {Trash2} from 'lucide-react';
import {type ReactNode, useState} from 'react';
import {useDeleteController} from 'react-admin';
import {useText} from '../i18n/useText';
import {Modal} from '../ui/Modal';

export const DeleteButton = ({section}: {section: 'offers' | 'zones'}): ReactNode => {
  const t = useText();
  const [isAsking, setAsking] = useState(false);
  const {handleDelete, isPending} = useDeleteController({
    mutationMode: 'pessimistic',
    redirect: 'list',
  });
  const close = (): void => setAsking(false);
  return (
    <>
      <Button color="error" startIcon={<Trash2 />} onClick={() => setAsking(true)}>
        {t('common.delete')}
      </Button>
      {isAsking && (
        <Modal
          title={t(`${section}.delete`)}
          onClose={close}
          actions={
            <>
              <Button onClick={close}>{t('common.keep')}</Button>
              <Button
                variant="outlined"
                color="error"
                loading={isPending}
                onClick={() => handleDelete()}>
                {t('common.delete')}
              </Button>
            </>
          }>
          {t(`${section}.deleteText`)}
        </Modal>
      )}
    </>
  );
};
