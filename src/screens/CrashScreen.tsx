import Bandage from 'lucide-react-native/icons/bandage';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SafeAreaView} from 'react-native-safe-area-context';
import {createStyles} from '../shared/theme/createStyles';
import {EmptyState} from '../shared/ui/EmptyState';

export const CrashScreen = ({onRestart}: {onRestart: () => void}): ReactNode => {
  const {t} = useTranslation();
  return (
    <SafeAreaView style={useStyles().screen}>
      <EmptyState
        icon={Bandage}
        hue="orange"
        title={t('crash.title')}
        text={t('crash.text')}
        action={{label: t('crash.restart'), onPress: onRestart}}
      />
    </SafeAreaView>
  );
};

const useStyles = createStyles(({colors}) => ({screen: {flex: 1, backgroundColor: colors.canvas}}));
