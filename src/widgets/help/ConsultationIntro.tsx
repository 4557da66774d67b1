import CreditCard from 'lucide-react-native/icons/credit-card';
import Globe from 'lucide-react-native/icons/globe';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Video from 'lucide-react-native/icons/video';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {space} from '../../shared/theme/metrics';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {EmptyState} from '../../shared/ui/EmptyState';
import {ScreenFooter} from '../../shared/ui/ScreenFooter';
import {ScreenScroll} from '../../shared/ui/ScreenScroll';
import {DetailRow} from '../orders/DetailRow';
import {EmergencyNotice} from './EmergencyNotice';

const POINTS = [
  {name: 'site', icon: Globe, hue: 'blue'},
  {name: 'payment', icon: CreditCard, hue: 'violet'},
  {name: 'call', icon: Video, hue: 'pink'},
] as const;

/** What to expect, said before another company's site is contacted. */
export const ConsultationIntro = ({onStart}: {onStart: () => void}): ReactNode => {
  const {t} = useTranslation('help', {keyPrefix: 'consultation'});
  return (
    <>
      <ScreenScroll contentContainerStyle={styles.page}>
        <EmergencyNotice />
        <EmptyState inline icon={Stethoscope} hue="teal" title={t('headline')} text={t('text')} />
        <Card style={styles.points}>
          {POINTS.map(({name, ...look}) => (
            <DetailRow
              key={name}
              {...look}
              title={t(`points.${name}.title`)}
              caption={t(`points.${name}.text`)}
            />
          ))}
        </Card>
      </ScreenScroll>
      <ScreenFooter>
        <Button icon={Video} label={t('start')} onPress={onStart} />
      </ScreenFooter>
    </>
  );
};

const styles = StyleSheet.create({page: {paddingTop: space.sm}, points: {gap: space.md}});
