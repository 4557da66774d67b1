import LogOut from 'lucide-react-native/icons/log-out';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../features/redux/store';
import {signOut} from '../../features/session/sessionLifecycle';
import {useDevice} from '../../shared/native/DeviceContext';
import {ConfirmSheet} from '../../shared/ui/ConfirmSheet';
import {ListRow} from '../../shared/ui/ListRow';

export const SignOutRow = (): ReactNode => {
  const {t} = useTranslation('account', {keyPrefix: 'signOut'});
  const device = useDevice();
  const hasUnsentEdits = useAppSelector(state => Object.keys(state.cart.pending).length > 0);
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <ListRow title={t('action')} icon={LogOut} hue="red" onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={isAsking}
        title={t('title')}
        text={t(hasUnsentEdits ? 'unsent' : 'text')}
        confirmLabel={t('action')}
        onConfirm={() => signOut(device)}
        onClose={() => setAsking(false)}
      />
    </>
  );
};
