import {dateInZone} from '@patli/domain';
import type {Order} from '@patli/domain/api';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {serverNow} from '../../features/api/http/serverClock';
import {useFormat} from '../../features/localisation/useFormat';
import {timelineOf} from '../../features/orders/timeline';
import {createStyles} from '../../shared/theme/createStyles';
import {radius, space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Icon} from '../../shared/ui/Icon';

export const OrderTimeline = ({order}: {order: Order}): ReactNode => {
  const {t} = useTranslation('orders');
  const {date, time} = useFormat();
  const styles = useStyles();
  const {timeZone} = order;
  const steps = timelineOf(order);
  const when = (at: string): string =>
    dateInZone(Date.parse(at), timeZone) === dateInZone(serverNow(), timeZone)
      ? time(at, timeZone)
      : `${date(at, 'short', timeZone)}, ${time(at, timeZone)}`;

  return (
    <View role="list" aria-label={t('timeline.label')} style={styles.list}>
      {steps.map(({status, at, state}, index) => {
        const next = steps[index + 1];
        const label =
          status === 'pending' && state === 'done' ? t('timeline.placed') : t(`status.${status}`);
        return (
          <View
            key={status}
            accessible
            role="listitem"
            aria-label={`${label}, ${at ? when(at) : t('timeline.ahead')}`}
            style={styles.step}>
            <View style={styles.rail}>
              <View style={[styles.dot, styles[state]]}>
                {(state === 'done' || state === 'stopped') && (
                  <Icon glyph={state === 'done' ? Check : X} color="onFill" size={14} />
                )}
              </View>
              {next && <View style={[styles.link, next.state !== 'ahead' && styles.done]} />}
            </View>
            <View style={[styles.words, next && styles.spaced]}>
              <AppText
                variant="label"
                weight={status === order.status ? 'bold' : 'medium'}
                color={state === 'ahead' ? 'secondary' : 'text'}
                style={styles.label}>
                {label}
              </AppText>
              {at && (
                <AppText variant="meta" color="secondary">
                  {when(at)}
                </AppText>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  list: {paddingHorizontal: space.xs},
  step: {flexDirection: 'row', gap: 14},
  rail: {alignItems: 'center'},
  dot: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  done: {backgroundColor: colors.selected},
  current: {
    borderWidth: 7,
    borderColor: colors.selected,
    boxShadow: `0 0 0 4px ${colors.linkTint}`,
  },
  stopped: {backgroundColor: colors.errorFill},
  ahead: {borderWidth: 2, borderColor: colors.outline},
  link: {flex: 1, width: 2, backgroundColor: colors.track},
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
    paddingTop: 1,
  },
  spaced: {paddingBottom: space.md},
  label: {flexGrow: 1, maxWidth: '100%'},
}));
