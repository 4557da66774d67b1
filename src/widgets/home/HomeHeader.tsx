import {useNavigation} from '@react-navigation/native';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {openTab} from '../../features/navigation/navigationRef';
import {createStyles} from '../../shared/theme/createStyles';
import {radius, size, space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Wordmark} from '../../shared/ui/BrandMark';
import {HeroHeader} from '../../shared/ui/HeroHeader';
import {Icon} from '../../shared/ui/Icon';
import {IconButton} from '../../shared/ui/IconButton';
import {Touchable} from '../../shared/ui/Touchable';
import {DestinationBanner} from '../destination/DestinationBanner';
import {useCardLayout} from '../product/cardLayout';

export const HomeHeader = (): ReactNode => {
  const {t} = useTranslation('home');
  const styles = useStyles();
  const navigation = useNavigation();
  const {isStacked} = useCardLayout();
  return (
    <HeroHeader>
      <View style={styles.brand}>
        <Wordmark />
        <IconButton
          glyph={MapPinned}
          iconSize={24}
          color="onFill"
          label={t('branches')}
          onPress={() => navigation.navigate('Branches')}
        />
      </View>
      <DestinationBanner />
      <View style={styles.finders}>
        <Touchable wide onPress={() => openTab('Search', {focus: true})} style={styles.search}>
          <Icon glyph={Search} color="secondary" size={20} />
          <AppText
            variant="item"
            weight="regular"
            color="secondary"
            numberOfLines={1}
            style={styles.hint}>
            {t(isStacked ? 'searchShort' : 'search')}
          </AppText>
        </Touchable>
        <IconButton
          glyph={ScanBarcode}
          color="link"
          ground="surface"
          label={t('scan')}
          onPress={() => navigation.navigate('Scanner')}
          style={styles.scan}
        />
      </View>
    </HeroHeader>
  );
};

const useStyles = createStyles(({colors}) => ({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: space.xs,
    marginRight: -space.sm,
    marginBottom: -space.xs,
  },
  finders: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  search: {
    flex: 1,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  hint: {flex: 1},
  scan: {width: size.control, height: size.control},
}));
