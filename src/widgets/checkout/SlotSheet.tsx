import type {CalendarDate} from '@patli/domain';
import type {Address} from '@patli/domain/api';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useBookSlot, useSlots} from '../../features/checkout/slotHold';
import {slotOffers} from '../../features/checkout/slotOffers';
import {useDeliveryWords} from '../../features/checkout/useDeliveryWords';
import {describeError} from '../../features/localisation/describeError';
import {useLanguage} from '../../features/localisation/language';
import {capitalise, useFormat} from '../../features/localisation/useFormat';
import {useDevice} from '../../shared/native/DeviceContext';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {Button} from '../../shared/ui/Button';
import {EmptyState} from '../../shared/ui/EmptyState';
import {IconButton} from '../../shared/ui/IconButton';
import {Notice} from '../../shared/ui/Notice';
import {SegmentedControl} from '../../shared/ui/SegmentedControl';
import {Sheet} from '../../shared/ui/Sheet';
import {QueryState} from '../status/QueryState';
import {SlotGrid, SlotGridSkeleton} from './SlotGrid';

// On a narrower screen, a quarter of the width cannot hold the word.
const FITS_TOMORROW = 350;

type SlotSheetProps = {address: Address; heldId?: string; onClose: () => void};

export const SlotSheet = ({address, heldId, onClose}: SlotSheetProps): ReactNode => {
  const {t} = useTranslation('checkout', {keyPrefix: 'slots'});
  const {DayPicker} = useDevice();
  const language = useLanguage();
  const format = useFormat();
  const words = useDeliveryWords();
  const query = useSlots(address.postcode);
  const booking = useBookSlot(address);
  const [selectedId, setSelectedId] = useState(heldId);
  const [pickedDate, setPickedDate] = useState<CalendarDate>();
  const [isPickingDate, setPickingDate] = useState(false);

  const {width} = useWindowDimensions();
  const nameDay = width / useTheme().textScale < FITS_TOMORROW ? format.date : format.day;

  const slots = query.data ? slotOffers(query.data, words.now, words.timeZone) : [];
  const free = slots.filter(slot => slot.placesLeft > 0);
  const selected = free.find(slot => slot.id === selectedId);
  const date =
    pickedDate ?? (slots.find(slot => slot.id === selectedId) ?? free[0] ?? slots[0])?.date;
  const days = [...new Map(slots.map(slot => [slot.date, slot.start]))].map(([value, start]) => ({
    value,
    label: capitalise(nameDay(start, 'tab', words.timeZone)),
  }));
  const daySlots = slots.filter(slot => slot.date === date);

  const footer = date && (
    <>
      {booking.error && (
        <Notice pinned tone="error" icon={CircleAlert} text={describeError(booking.error)} />
      )}
      <Button
        label={selected ? t('reserve', {slot: words.slot(selected)}) : t('choose')}
        disabled={!selected}
        loading={booking.isPending}
        onPress={() => selected && booking.mutate(selected.id, {onSuccess: onClose})}
      />
    </>
  );

  return (
    <Sheet
      visible
      title={t('title')}
      trailing={
        date && (
          <IconButton
            glyph={Calendar}
            color="link"
            label={t('pickDate')}
            onPress={() => setPickingDate(true)}
          />
        )
      }
      footer={footer}
      onClose={onClose}>
      <QueryState inline query={query} skeleton={<SlotGridSkeleton />}>
        {() =>
          date ? (
            <>
              <SegmentedControl options={days} value={date} onChange={setPickedDate} />
              {daySlots.length === 0 && (
                <Notice tone="neutral" icon={CalendarOff} text={t('noneThatDay')} />
              )}
              <SlotGrid
                slots={daySlots}
                timeZone={words.timeZone}
                selectedId={selected?.id}
                onSelect={id => {
                  if (booking.isError) booking.reset();
                  setSelectedId(id);
                }}
              />
              {isPickingDate && (
                <DayPicker
                  value={date}
                  min={days[0]!.value}
                  max={days[days.length - 1]!.value}
                  language={language}
                  label={t('pickDate')}
                  onPick={picked => {
                    setPickingDate(false);
                    setPickedDate(picked);
                  }}
                  onDismiss={() => setPickingDate(false)}
                />
              )}
            </>
          ) : (
            <EmptyState
              inline
              icon={CalendarOff}
              hue="orange"
              title={t('noneTitle')}
              text={t('noneText')}
            />
          )
        }
      </QueryState>
    </Sheet>
  );
};
