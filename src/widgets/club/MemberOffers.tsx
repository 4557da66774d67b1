import {useNavigation} from '@react-navigation/native';
import Tags from 'lucide-react-native/icons/tags';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useOffers} from '../../features/api/offersApi';
import {useIsMember} from '../../features/session/useUser';
import {ListRow} from '../../shared/ui/ListRow';
import {SectionHeader} from '../../shared/ui/SectionHeader';
import {ListShelf} from '../product/ListShelf';

export const MemberOffers = (): ReactNode => {
  const {t} = useTranslation('club', {keyPrefix: 'offers'});
  const navigation = useNavigation();
  // To anyone but a member this page is an advertisement, which prescription medicines stay out of.
  const list = useOffers({membersOnly: true, advertisable: useIsMember() ? undefined : true});
  const seeAll = {
    label: t('seeAll'),
    onPress: () => navigation.navigate('Offers', {membersOnly: true}),
  };
  return (
    <View>
      <SectionHeader title={t('title')} action={list.products?.length ? seeAll : undefined} />
      <ListShelf
        list={list}
        empty={
          <ListRow
            icon={Tags}
            hue="pink"
            title={t('none')}
            caption={t('weekly')}
            onPress={() => navigation.navigate('Offers')}
          />
        }
      />
    </View>
  );
};
