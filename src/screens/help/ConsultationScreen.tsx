import Stethoscope from 'lucide-react-native/icons/stethoscope';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSettings} from '../../features/api/settingsApi';
import type {ScreenProps} from '../../features/navigation/routes';
import {EmptyState} from '../../shared/ui/EmptyState';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';
import {ConsultationIntro} from '../../widgets/help/ConsultationIntro';
import {ConsultationSite} from '../../widgets/help/ConsultationSite';
import {ConsultationSkeleton} from '../../widgets/help/ConsultationSkeleton';
import {QueryState} from '../../widgets/status/QueryState';

export const ConsultationScreen = ({navigation}: ScreenProps<'Consultation'>): ReactNode => {
  const {t} = useTranslation(['help', 'account']);
  const settings = useSettings();
  // Held apart from the settings, so that nothing the server says later can cut a call off.
  const [openUrl, setOpenUrl] = useState<string | null>(null);
  return (
    <Screen ground={openUrl ? 'surface' : 'canvas'}>
      <ScreenHeader attached={openUrl !== null} title={t('account:consultation')} />
      {openUrl ? (
        <ConsultationSite url={openUrl} />
      ) : (
        <QueryState query={settings} skeleton={<ConsultationSkeleton />}>
          {({consultationUrl}) =>
            consultationUrl ? (
              <ConsultationIntro onStart={() => setOpenUrl(consultationUrl)} />
            ) : (
              <EmptyState
                icon={Stethoscope}
                hue="teal"
                title={t('consultation.none.title')}
                text={t('consultation.none.text')}
                action={{
                  label: t('consultation.none.action'),
                  onPress: () => navigation.replace('Branches'),
                }}
              />
            )
          }
        </QueryState>
      )}
    </Screen>
  );
};
