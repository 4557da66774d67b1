import {Box, Button} from '@mui/material';
import {type CalendarDate, shiftDate, WEEKDAYS, weekOf} from '@patli/domain';
import type {AdminOffer, CopyWeekResult} from '@patli/domain/api';
import {useMutation} from '@tanstack/react-query';
import {Copy} from 'lucide-react';
import {type ReactNode, useState} from 'react';
import {useNotify} from 'react-admin';
import {request, shopToday} from '../../api/http';
import {reload} from '../../api/queries';
import {useFormat} from '../../i18n/useFormat';
import {useText} from '../../i18n/useText';
import {useFilter} from '../../lists/useFilter';
import {toneSx} from '../../theme/tokens';
import {Lines} from '../../ui/Lines';
import {Modal} from '../../ui/Modal';
import {ErrorNotice} from '../../ui/Notice';
import {PeriodStepper} from '../../ui/PeriodStepper';
import {Row} from '../../ui/Row';

export const thisMonday = (): CalendarDate => weekOf(shopToday()).startsAt;

const useMonday = (): CalendarDate => useFilter('week').value ?? thisMonday();

export const WeekFilter = (): ReactNode => (
  <PeriodStepper
    unit="week"
    value={useMonday()}
    current={thisMonday()}
    onChange={useFilter('week').onChange}
  />
);

/** The days of the week in view on which an offer is live. */
export const LiveDays = ({offer: {startsAt, endsAt}}: {offer: AdminOffer}): ReactNode => {
  const t = useText();
  const format = useFormat();
  const monday = useMonday();
  const days = WEEKDAYS.map((weekday, index) => {
    const date = shiftDate(monday, index);
    const isLive = startsAt <= date && date <= endsAt;
    return (
      <Box key={weekday} sx={[daySx, isLive && toneSx('info')]}>
        {isLive ? t(`weekdays.${weekday}`)[0] : '·'}
      </Box>
    );
  });
  return (
    <Lines
      noWrap
      main={
        <Row aria-hidden gap={0.25}>
          {days}
        </Row>
      }
      detail={`${format.date(startsAt, 'short')} – ${format.date(endsAt, 'short')}`}
    />
  );
};

export const CopyWeekButton = (): ReactNode => {
  const t = useText();
  const format = useFormat();
  const notify = useNotify();
  const to = useMonday();
  const [isAsking, setAsking] = useState(false);
  const copy = useMutation({
    mutationFn: () => request<CopyWeekResult>('POST', '/admin/offers/copy-week', {body: {to}}),
    onSuccess: async result => {
      await reload('offers');
      setAsking(false);
      notify(
        t(result.created + result.skipped > 0 ? 'offers.copied' : 'offers.nothingToCopy', result),
      );
    },
  });
  return (
    <>
      <Button variant="outlined" startIcon={<Copy />} onClick={() => setAsking(true)}>
        {t('offers.copy')}
      </Button>
      {isAsking && (
        <Modal
          title={t('offers.copy')}
          onClose={() => setAsking(false)}
          actions={
            <Button variant="contained" loading={copy.isPending} onClick={() => copy.mutate()}>
              {t('offers.copyNow')}
            </Button>
          }>
          {t('offers.copyText', {
            from: format.date(shiftDate(to, -7), 'short'),
            to: format.date(to, 'short'),
          })}
          <ErrorNotice error={copy.error} />
        </Modal>
      )}
    </>
  );
};

const daySx = {
  width: 20,
  height: 20,
  display: 'grid',
  placeItems: 'center',
  borderRadius: '50%',
  fontSize: 11,
};
