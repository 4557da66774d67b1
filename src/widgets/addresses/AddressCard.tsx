import {formatPhone, formatStreetLine, formatTownLine} from '@patli/domain';
import type {Address} from '@patli/domain/api';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {size, space} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {Card} from '../../shared/ui/Card';
import {IconBadge} from '../../shared/ui/IconBadge';
import {IconButton} from '../../shared/ui/IconButton';
import {Bone, Shimmer} from '../../shared/ui/Skeleton';
import {Spinner} from '../../shared/ui/Spinner';
import {TextButton} from '../../shared/ui/TextButton';
import {DeliveryModeBadge} from './DeliveryMode';

type AddressCardProps = {
  address: Address;
  isBusy: boolean;
  onEdit: () => void;
  onDelete: () => void;
  onMakeDefault: () => void;
};

export const AddressCard = ({
  address,
  isBusy,
  onEdit,
  onDelete,
  onMakeDefault,
}: AddressCardProps): ReactNode => {
  const {t} = useTranslation('addresses');
  const {isLargeText} = useTheme();
  const {label, isDefault} = address;
  return (
    <Card role="group" aria-label={label} style={styles.card}>
      <View style={styles.top}>
        {!isLargeText && <IconBadge glyph={MapPin} hue={isDefault ? 'violet' : 'blue'} size={40} />}
        <AppText role="heading" variant="heading" style={styles.label}>
          {label}
        </AppText>
        <View style={styles.tools}>
          <IconButton
            glyph={Pencil}
            label={t('editNamed', {label})}
            color="link"
            iconSize={20}
            onPress={onEdit}
          />
          <IconButton
            glyph={Trash}
            label={t('deleteNamed', {label})}
            color="secondary"
            iconSize={20}
            onPress={onDelete}
          />
        </View>
      </View>
      <View>
        <AppText weight="medium">{formatStreetLine(address)}</AppText>
        <AppText color="secondary">{formatTownLine(address)}</AppText>
        {address.references && <AppText color="secondary">{address.references}</AppText>}
        <AppText color="secondary">{formatPhone(address.phone)}</AppText>
      </View>
      <View style={styles.bottom}>
        <View style={styles.mode}>
          <DeliveryModeBadge postcode={address.postcode} />
        </View>
        {isBusy && <Spinner />}
        {isDefault ? (
          <Badge tone="club" icon={Star} label={t('default')} />
        ) : (
          <TextButton
            label={t('makeDefault')}
            spokenLabel={t('makeDefaultNamed', {label})}
            disabled={isBusy}
            onPress={onMakeDefault}
          />
        )}
      </View>
    </Card>
  );
};

export const AddressCardsSkeleton = (): ReactNode => (
  <Shimmer style={styles.skeletons}>
    {[0, 1].map(index => (
      <Card key={index}>
        <View style={styles.top}>
          <Bone width={40} height={40} radius={14} />
          <Bone width={96} height={18} />
        </View>
        <Bone width="70%" />
        <Bone width="55%" />
        <Bone width={112} height={22} radius={11} />
      </Card>
    ))}
  </Shimmer>
);

const styles = StyleSheet.create({
  card: {gap: space.xs, paddingBottom: space.sm},
  top: {flexDirection: 'row', alignItems: 'center', gap: space.gutter, paddingBottom: space.xs},
  label: {flex: 1},
  tools: {flexDirection: 'row', marginRight: -space.sm},
  bottom: {
    minHeight: size.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: space.sm,
  },
  mode: {flexGrow: 1},
  skeletons: {gap: space.sm, paddingTop: space.sm},
});
