import {MINUTE_MS, openState, type Schedule} from '@patli/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {every, useServerNow} from '../../features/api/http/serverClock';
import {type OpeningDay, weekAhead} from '../../features/branches/weekHours';
import {capitalise, useFormat} from '../../features/localisation/useFormat';
import {space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {Disclosure} from '../help/Disclosure';

type BranchHoursProps = {schedule: Schedule; isOpen: boolean; onToggle: () => void};

/** Whether the branch is open by its own clock, unfolding into the week ahead. */
export const BranchHours = ({schedule, ...disclosure}: BranchHoursProps): ReactNode => {
  const {t} = useTranslation('branches', {keyPrefix: 'hours'});
  const format = useFormat();
  const now = useServerNow(every(MINUTE_MS));
  const state = openState(schedule, now);

  const describeNextChange = (): string | null => {
    const at = state.isOpen ? state.closesAt : state.opensAt;
    if (at === null) return state.isOpen ? t('allDay') : null;
    const time = format.time(at, schedule.timeZone);
    if (state.isOpen) return t('closes', {time});
    const day = format.day(at, 'weekday', schedule.timeZone);
    const isNamed = day === format.date(at, 'weekday', schedule.timeZone);
    return t(isNamed ? 'opensOn' : 'opens', {day, time});
  };

  const renderDay = ({date, hours}: OpeningDay, index: number): ReactNode => {
    const textProps =
      index === 0 ? ({weight: 'semibold'} as const) : ({color: 'secondary'} as const);
    return (
      <View key={date} accessible testID="opening-day" style={styles.day}>
        <AppText {...textProps} style={styles.weekday}>
          {capitalise(format.calendarDate(date, 'weekday'))}
        </AppText>
        <AppText {...textProps}>
          {typeof hours === 'string' ? t(hours) : `${hours.open} – ${hours.close}`}
        </AppText>
      </View>
    );
  };

  const summary = (
    <View style={styles.summary}>
      <Badge
        tone={state.isOpen ? 'success' : 'error'}
        label={t(state.isOpen ? 'open' : 'closed')}
      />
      <AppText variant="meta" weight="medium" style={styles.next}>
        {describeNextChange()}
      </AppText>
    </View>
  );

  return (
    <Disclosure {...disclosure} summary={summary}>
      {disclosure.isOpen && weekAhead(schedule, now).map(renderDay)}
    </Disclosure>
  );
};

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingVertical: space.sm,
  },
  next: {flexShrink: 1},
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.gutter,
    paddingVertical: 3,
  },
  weekday: {flexGrow: 1},
});
