import {useNavigation} from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSettings} from '../../features/api/settingsApi';
import {space} from '../../shared/theme/metrics';
import {Card, Divider} from '../../shared/ui/Card';
import {ListRow} from '../../shared/ui/ListRow';
import {ClubBanner} from './ClubBanner';

export const HomeServices = (): ReactNode => {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const hasConsultation = Boolean(useSettings().data?.consultationUrl);
  return (
    <View style={styles.services}>
      <ClubBanner />
      <Card>
        <ListRow
          icon={Sparkles}
          hue="pink"
          title={t('dermocosmetics.title')}
          caption={t('dermocosmetics.text')}
          onPress={() => navigation.navigate('Dermocosmetics')}
        />
        {hasConsultation && (
          <>
            <Divider />
            <ListRow
              icon={Stethoscope}
              hue="teal"
              title={t('consultation.title')}
              caption={t('consultation.text')}
              onPress={() => navigation.navigate('Consultation')}
            />
          </>
        )}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({services: {gap: space.sm, paddingHorizontal: space.gutter}});
