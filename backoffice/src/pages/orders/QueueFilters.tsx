import {Box, Button} from '@mui/material';
import {DELIVERY_MODES} from '@patli/domain';
import {X} from 'lucide-react';
import type {ReactNode} from 'react';
import {useListContext} from 'react-admin';
import {useToday} from '../../api/queries';
import {useText} from '../../i18n/useText';
import {BranchFilter, ChoiceFilter, SearchFilter} from '../../lists/filters';
import {Pills} from '../../ui/Pills';
import {NO_VIEW, QUEUE_VIEWS, type QueueViewName} from './queueViews';

const VIEW_NAMES = Object.keys(QUEUE_VIEWS) as QueueViewName[];

export const QueueFilters = (): ReactNode => {
  const t = useText();
  const {filterValues, setFilters} = useListContext();
  const {data: today} = useToday({branchId: filterValues.branchId});

  const chosen = VIEW_NAMES.find(name =>
    Object.keys(NO_VIEW).every(key => QUEUE_VIEWS[name].filter[key] === filterValues[key]),
  );
  const views = VIEW_NAMES.map(id => ({
    id,
    name: t(`orders.views.${id}`),
    count: today && QUEUE_VIEWS[id].count?.(today),
    isUrgent: QUEUE_VIEWS[id].isAlarm,
  })).filter(({id, count, isUrgent}) => !isUrgent || count || id === chosen);

  return (
    <>
      <SearchFilter label="orders.search" widening={NO_VIEW} />
      <BranchFilter />
      <ChoiceFilter
        name="mode"
        label={t('fields.mode')}
        none={t('orders.anyMode')}
        choices={DELIVERY_MODES.map(id => ({id, name: t(`choices.mode.${id}`)}))}
      />
      {(['couponId', 'slotId'] as const)
        .filter(name => filterValues[name])
        .map(name => (
          <Button
            key={name}
            variant="outlined"
            endIcon={<X />}
            onClick={() => setFilters({...filterValues, [name]: undefined})}>
            {t(`orders.only.${name}`)}
          </Button>
        ))}
      <Box sx={{width: '100%', mt: 0.5}}>
        <Pills
          label={t('fields.status')}
          choices={views}
          value={chosen}
          onChange={name => setFilters({...filterValues, ...NO_VIEW, ...QUEUE_VIEWS[name].filter})}
        />
      </Box>
    </>
  );
};
