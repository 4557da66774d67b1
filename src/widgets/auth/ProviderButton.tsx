import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {Provider} from '../../features/api/accountApi';
import {radius, size, space} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {PROVIDER_BRANDS} from '../../shared/theme/providerBrands';
import {AppText} from '../../shared/ui/AppText';
import {Touchable} from '../../shared/ui/Touchable';

type ProviderButtonProps = {
  provider: Provider;
  loading: boolean;
  disabled: boolean;
  onPress: () => void;
};

const LOGO_SIZE = 20;

export const ProviderButton = ({provider, loading, ...press}: ProviderButtonProps): ReactNode => {
  const {t} = useTranslation('auth');
  const {name, logo, light, dark} = PROVIDER_BRANDS[provider];
  const {ink, ...ground} = useTheme().isDark ? dark : light;
  return (
    <Touchable wide aria-busy={loading} {...press} style={[styles.button, ground]}>
      <View aria-hidden>
        {loading ? (
          <ActivityIndicator color={ink} />
        ) : (
          <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox="0 0 48 48">
            {logo.map(({d, fill = ink}) => (
              <Path key={d} d={d} fill={fill} />
            ))}
          </Svg>
        )}
      </View>
      <AppText variant="label" maxFontSizeMultiplier={1.6} style={[styles.label, {color: ink}]}>
        {t('continueWith', {provider: name})}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  label: {flexShrink: 1, textAlign: 'center'},
});
