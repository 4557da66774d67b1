import Stamp from 'lucide-react-native/icons/stamp';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Standing} from '../../features/club/standing';
import {AppText} from '../../shared/ui/AppText';
import {SectionHeader} from '../../shared/ui/SectionHeader';
import {MenuCard} from '../account/MenuCard';
import {DetailRow} from '../orders/DetailRow';
import {FreeUnitsRow} from './FreeUnitsRow';
import {RewardRow} from './RewardRow';

/** What a member can take now, and how far along the next free unit is. */
export const MemberRewards = ({standing}: {standing: Standing}): ReactNode => {
  const {t} = useTranslation('club');
  const {earned, underWay, notStarted} = standing;
  const absence = notStarted.length > 0 ? 'none' : 'noProgramme';
  return (
    <>
      {earned.length > 0 && (
        <View>
          <SectionHeader title={t('free.title')} />
          <MenuCard>
            {earned.map(reward => (
              <FreeUnitsRow key={reward.productId} reward={reward} />
            ))}
          </MenuCard>
        </View>
      )}
      <View>
        <SectionHeader title={t('progress.title')} />
        <MenuCard>
          {underWay.map(reward => (
            <RewardRow key={reward.productId} reward={reward} />
          ))}
          {underWay.length > 0 ? (
            <AppText variant="meta" color="secondary">
              {t('progress.note')}
            </AppText>
          ) : (
            <DetailRow
              icon={Stamp}
              hue="violet"
              title={t(`progress.${absence}.title`)}
              caption={t(`progress.${absence}.text`)}
            />
          )}
        </MenuCard>
      </View>
    </>
  );
};
