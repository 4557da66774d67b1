import {useNavigation} from '@react-navigation/native';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {Sheet} from '../../shared/ui/Sheet';
import {ConsentCheck} from './ConsentCheck';

type ConsentSheetProps = {provider: string; onAccept: () => void; onClose: () => void};

export const ConsentSheet = ({provider, onAccept, onClose}: ConsentSheetProps): ReactNode => {
  const {t} = useTranslation('auth');
  const navigation = useNavigation();
  const [isAccepted, setAccepted] = useState(false);
  return (
    <Sheet visible title={t('consent.title')} onClose={onClose}>
      <AppText variant="item" weight="regular" color="secondary">
        {t('consent.text', {provider})}
      </AppText>
      <ConsentCheck
        checked={isAccepted}
        onChange={setAccepted}
        onRead={() => navigation.navigate('Legal', {page: 'privacy'})}
      />
      <Button label={t('signUp.action')} disabled={!isAccepted} onPress={onAccept} />
    </Sheet>
  );
};
