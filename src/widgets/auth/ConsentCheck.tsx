import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../shared/theme/metrics';
import {CheckRow} from '../../shared/ui/CheckRow';
import {TextButton} from '../../shared/ui/TextButton';

type ConsentCheckProps = {
  checked: boolean;
  error?: string;
  onChange: (checked: boolean) => void;
  onRead: () => void;
};

export const ConsentCheck = ({onRead, ...check}: ConsentCheckProps): ReactNode => {
  const {t} = useTranslation('auth');
  return (
    <View>
      <CheckRow {...check} label={t('consent.label')} />
      <TextButton label={t('consent.read')} onPress={onRead} style={styles.underLabel} />
    </View>
  );
};

const styles = StyleSheet.create({
  underLabel: {alignSelf: 'flex-start', paddingLeft: 40, paddingVertical: space.sm},
});
