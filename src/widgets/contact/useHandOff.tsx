import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {HandOff} from '../../features/contact/handOffs';
import {useDevice} from '../../shared/native/DeviceContext';
import {createStyles} from '../../shared/theme/createStyles';
import {radius, space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Sheet} from '../../shared/ui/Sheet';

type HandOffs = {handOff: (target: HandOff) => Promise<void>; fallbackSheet: ReactNode};

/** Opens the dialler, mail, maps or the browser. The screen mounts `fallbackSheet`. */
export const useHandOff = (): HandOffs => {
  const {t} = useTranslation('help', {keyPrefix: 'noApp'});
  const styles = useStyles();
  const {links} = useDevice();
  const [refused, setRefused] = useState<HandOff | null>(null);
  return {
    handOff: async target => {
      if (!(await links.open(target.url))) setRefused(target);
    },
    fallbackSheet: refused && (
      <Sheet visible title={t(`${refused.kind}.title`)} onClose={() => setRefused(null)}>
        <AppText color="secondary">{t(`${refused.kind}.text`)}</AppText>
        <View style={styles.plate}>
          <AppText
            selectable
            maxFontSizeMultiplier={1.3}
            variant={refused.kind === 'call' ? 'display' : 'label'}
            align="center">
            {refused.shown}
          </AppText>
        </View>
      </Sheet>
    ),
  };
};

const useStyles = createStyles(({colors}) => ({
  plate: {
    paddingVertical: space.lg,
    paddingHorizontal: space.gutter,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
}));
