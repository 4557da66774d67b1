import type {Reward} from '@patli/domain/api';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SectionHeader} from '../../shared/ui/SectionHeader';
import {TextButton} from '../../shared/ui/TextButton';
import {MenuCard} from '../account/MenuCard';
import {RewardRow} from './RewardRow';

const FIRST_FEW = 4;

/** The products that earn free units and have no count yet. */
export const Programme = ({rewards}: {rewards: readonly Reward[]}): ReactNode => {
  const {t} = useTranslation('club', {keyPrefix: 'programme'});
  const [isWhole, setWhole] = useState(false);
  if (rewards.length === 0) return null;
  const shown = isWhole ? rewards : rewards.slice(0, FIRST_FEW);
  return (
    <View>
      <SectionHeader title={t('title')} />
      <MenuCard>
        {shown.map(reward => (
          <RewardRow key={reward.productId} reward={reward} />
        ))}
        {shown.length < rewards.length && (
          <TextButton
            label={t('showAll', {total: rewards.length})}
            onPress={() => setWhole(true)}
          />
        )}
      </MenuCard>
    </View>
  );
};
