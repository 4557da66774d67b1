import Siren from 'lucide-react-native/icons/siren';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {callTo} from '../../features/contact/handOffs';
import {space} from '../../shared/theme/metrics';
import {Notice} from '../../shared/ui/Notice';
import {useHandOff} from '../contact/useHandOff';

const EMERGENCY_NUMBER = '911';

export const EmergencyNotice = (): ReactNode => {
  const {t} = useTranslation('help', {keyPrefix: 'emergency'});
  const {handOff, fallbackSheet} = useHandOff();
  return (
    <>
      <Notice
        stacked
        tone="warning"
        icon={Siren}
        title={t('title')}
        text={t('text')}
        action={{
          label: t('call', {number: EMERGENCY_NUMBER}),
          onPress: () => handOff(callTo(EMERGENCY_NUMBER)),
        }}
        style={styles.inset}
      />
      {fallbackSheet}
    </>
  );
};

const styles = StyleSheet.create({inset: {marginHorizontal: space.gutter}});
