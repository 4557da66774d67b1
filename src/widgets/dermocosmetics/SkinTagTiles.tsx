import type {Facets} from '@patli/domain/api';
import type {LucideIcon} from 'lucide-react-native';
import Blend from 'lucide-react-native/icons/blend';
import Bubbles from 'lucide-react-native/icons/bubbles';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import Feather from 'lucide-react-native/icons/feather';
import Flame from 'lucide-react-native/icons/flame';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Sun from 'lucide-react-native/icons/sun';
import WavesVertical from 'lucide-react-native/icons/waves-vertical';
import Wind from 'lucide-react-native/icons/wind';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SKIN_TAGS, type SkinTagName} from '../../features/catalogue/tags';
import {createStyles} from '../../shared/theme/createStyles';
import {radius, space} from '../../shared/theme/metrics';
import type {Hue} from '../../shared/theme/palette';
import {AppText} from '../../shared/ui/AppText';
import {IconBadge} from '../../shared/ui/IconBadge';
import {SectionHeader} from '../../shared/ui/SectionHeader';
import {Touchable} from '../../shared/ui/Touchable';
import {useCardLayout} from '../product/cardLayout';

const GROUPS: Record<'skinTypes' | 'concerns', {name: SkinTagName; glyph: LucideIcon; hue: Hue}[]> =
  {
    skinTypes: [
      {name: 'oily', glyph: Droplet, hue: 'teal'},
      {name: 'dry', glyph: Wind, hue: 'orange'},
      {name: 'combination', glyph: Blend, hue: 'violet'},
      {name: 'sensitive', glyph: Feather, hue: 'pink'},
    ],
    concerns: [
      {name: 'sun', glyph: Sun, hue: 'yellow'},
      {name: 'acne', glyph: ScanFace, hue: 'green'},
      {name: 'spots', glyph: CircleDotDashed, hue: 'orange'},
      {name: 'ageing', glyph: Hourglass, hue: 'violet'},
      {name: 'hydration', glyph: Droplets, hue: 'blue'},
      {name: 'redness', glyph: Flame, hue: 'red'},
      {name: 'cleansing', glyph: Bubbles, hue: 'teal'},
      {name: 'hair', glyph: WavesVertical, hue: 'indigo'},
    ],
  };

type SkinTagTilesProps = {
  group: keyof typeof GROUPS;
  /** Until they are known every tile shows. Then only those with products do. */
  tags: Facets['tags'] | undefined;
  onChoose: (tag: string) => void;
};

export const SkinTagTiles = ({group, tags, onChoose}: SkinTagTilesProps): ReactNode => {
  const {t} = useTranslation('search');
  const styles = useStyles();
  const isUpright = !useCardLayout().isStacked && group === 'skinTypes';
  const tiles = GROUPS[group].filter(
    ({name}) => tags?.some(tag => tag.name === SKIN_TAGS[name]) ?? true,
  );
  if (tiles.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t(`boutique.${group}`)} />
      <View style={styles.tiles}>
        {tiles.map(({name, ...look}) => (
          <Touchable
            key={name}
            aria-label={t(`tags.${name}`)}
            onPress={() => onChoose(SKIN_TAGS[name])}
            style={[styles.tile, isUpright ? styles.upright : styles.lying]}>
            <IconBadge
              {...look}
              shape={group === 'skinTypes' ? 'drop' : 'circle'}
              size={isUpright ? 48 : 36}
            />
            <AppText variant="meta" weight="medium" style={styles.name}>
              {t(`tags.${name}Short`, t(`tags.${name}`))}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const useStyles = createStyles(({colors, isLargeText}) => ({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingHorizontal: space.gutter},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  upright: {flexBasis: '20%', gap: space.xs},
  lying: {
    flexBasis: isLargeText ? '100%' : '40%',
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: 10,
  },
  name: {flexShrink: 1},
}));
