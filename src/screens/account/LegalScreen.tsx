import {
  EXPRESS_MINUTES,
  MINUTE_MS,
  NATIONAL_BUSINESS_DAYS,
  NATIONAL_MINIMUM_CENTS,
  PAYMENT_WINDOW_MS,
} from '@patli/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormat} from '../../features/localisation/useFormat';
import type {ScreenProps} from '../../features/navigation/routes';
import {space} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {IconBadge} from '../../shared/ui/IconBadge';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';
import {ScreenScroll} from '../../shared/ui/ScreenScroll';
import {LEGAL_PAGES} from '../../widgets/legal/legalPages';
import {SellerDetails} from '../../widgets/legal/SellerDetails';

export const LegalScreen = ({route}: ScreenProps<'Legal'>): ReactNode => {
  const {page} = route.params;
  const {t} = useTranslation('legal');
  const {isLargeText} = useTheme();
  const {money} = useFormat();
  const {icon, details} = LEGAL_PAGES[page];

  // The figures come from the rules themselves, so the terms cannot drift from them.
  const sections = t(`${page}.sections`, {
    returnObjects: true,
    expressMinutes: EXPRESS_MINUTES,
    minDays: NATIONAL_BUSINESS_DAYS.min,
    maxDays: NATIONAL_BUSINESS_DAYS.max,
    nationalMinimum: money(NATIONAL_MINIMUM_CENTS),
    paymentMinutes: PAYMENT_WINDOW_MS / MINUTE_MS,
  });

  return (
    <Screen>
      <ScreenHeader attached title={t(`${page}.title`)} />
      <ScreenScroll>
        <Card attached style={[styles.card, styles.lead]}>
          {!isLargeText && <IconBadge glyph={icon} hue="blue" size={56} />}
          <AppText variant="item" weight="medium" style={styles.text}>
            {t(`${page}.lead`)}
          </AppText>
        </Card>
        <Card style={styles.card}>
          <AppText role="heading" variant="heading">
            {t(`${page}.party`)}
          </AppText>
          <SellerDetails details={details} />
        </Card>
        {sections.map(({heading, points}) => (
          <Card key={heading} style={styles.card}>
            <AppText role="heading" variant="heading">
              {heading}
            </AppText>
            {points.map(point => (
              <View key={point} style={styles.point}>
                {points.length > 1 && (
                  <AppText aria-hidden weight="bold" color="link">
                    •
                  </AppText>
                )}
                <AppText selectable style={styles.text}>
                  {point}
                </AppText>
              </View>
            ))}
          </Card>
        ))}
        {page !== 'seller' && (
          <AppText variant="meta" color="secondary" align="center" style={styles.footnote}>
            {t('updated')}
          </AppText>
        )}
      </ScreenScroll>
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: {padding: space.lg},
  lead: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  point: {flexDirection: 'row', gap: space.sm},
  text: {flexShrink: 1},
  footnote: {paddingTop: space.sm, paddingHorizontal: space.lg},
});
