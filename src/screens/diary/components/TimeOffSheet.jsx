import {
  addDays,
  localClock,
  localDay,
  toInstant,
} from '@footround/domain/days';
import { timeOffForm } from '@footround/domain/diary/forms';
import { instantAt } from '@footround/domain/diary/times';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import DayAndTime from '../../../components/appointments/DayAndTime.jsx';
import ReasonField from '../../../components/appointments/ReasonField.jsx';
import {
  Button,
  DateField,
  FormField,
  Notice,
  Sheet,
  SwitchRow,
} from '../../../components/common/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useToday } from '../../../hooks/useNow.js';
import { useQuery } from '../../../hooks/useQuery.js';
import { useToast } from '../../../hooks/useToast.js';
import { useZodForm } from '../../../hooks/useZodForm.js';
import { removeTimeOff, saveTimeOff } from '../../../store/diary/actions.js';
import { bookedDuring } from '../../../store/diary/visits.js';
import { formatRelativeDay } from '../../../utils/dates.js';
import { countOf } from '../../../utils/words.js';

const REASONS = ['Holiday', 'Lunch', 'Training', 'Personal'];
const MIDNIGHT = '00:00';

// Whole days end at the midnight after the last of them.
const lastDayOf = end => localDay(Date.parse(end) - 1);
const endOfDay = day => instantAt(addDays(day, 1), MIDNIGHT);

function WholeDay({ value, onChange, isEnd, ...field }) {
  const today = useToday();
  return (
    <DateField
      value={isEnd ? lastDayOf(value) : localDay(value)}
      format={day => formatRelativeDay(day, today)}
      onChange={day =>
        onChange(isEnd ? endOfDay(day) : instantAt(day, MIDNIGHT))
      }
      {...field}
    />
  );
}

const WHOLE_DAYS = {
  start: { as: WholeDay, label: 'First day' },
  end: { as: WholeDay, label: 'Last day', isEnd: true },
};

const PART_DAYS = {
  start: { as: DayAndTime, dayLabel: 'From', timeLabel: 'Start time' },
  end: { as: DayAndTime, dayLabel: 'Until', timeLabel: 'End time' },
};

/** Adds time off on a `day`, or edits stored `timeOff`. */
export default function TimeOffSheet({ day, timeOff, close }) {
  const toast = useToast();
  const save = useAction(saveTimeOff);
  const remove = useAction(removeTimeOff);
  const { control, handleSubmit, setValue, formState } = useZodForm(
    timeOffForm,
    timeOff ?? {
      start: instantAt(day, MIDNIGHT),
      end: endOfDay(day),
      reason: '',
    },
  );
  const { start, end } = useWatch({ control });
  const [allDay, setAllDay] = useState(
    [start, end].every(each => localClock(each) === MIDNIGHT),
  );
  const fields = allDay ? WHOLE_DAYS : PART_DAYS;
  const booked = useQuery(bookedDuring, { start, end }).data;

  function switchAllDay(whole) {
    const first = localDay(start);
    setAllDay(whole);
    setValue('start', instantAt(first, whole ? MIDNIGHT : '12:00'));
    setValue(
      'end',
      whole ? endOfDay(lastDayOf(end)) : instantAt(lastDayOf(end), '13:00'),
    );
  }

  function bringEndAlong(newStart) {
    if (newStart >= end) {
      const length = Date.parse(end) - Date.parse(start);
      setValue(
        'end',
        allDay
          ? endOfDay(localDay(newStart))
          : toInstant(Date.parse(newStart) + length),
      );
    }
  }

  async function finish(outcome, message) {
    if ((await outcome).ok) {
      toast.success(message);
      close();
    }
  }

  return (
    <Sheet
      title="Time off"
      dirty={formState.isDirty}
      footer={
        <Button
          label="Save time off"
          busy={save.busy}
          onPress={handleSubmit(values =>
            finish(save.run({ ...values, id: timeOff?.id }), 'Time off saved'),
          )}
        />
      }
    >
      <SwitchRow label="All day" value={allDay} onChange={switchAllDay} />
      <FormField
        control={control}
        name="start"
        onChange={bringEndAlong}
        {...fields.start}
      />
      <FormField control={control} name="end" {...fields.end} />
      {booked > 0 && (
        <Notice
          tone="warning"
          title={`${countOf(booked, 'visit is', 'visits are')} booked in this time`}
          body="Time off does not move or cancel visits."
        />
      )}
      <FormField
        control={control}
        name="reason"
        as={ReasonField}
        common={REASONS}
        optional
        scroll
      />
      {timeOff && (
        <Button
          variant="danger"
          label="Remove time off"
          busy={remove.busy}
          onPress={() => finish(remove.run(timeOff.id), 'Time off removed')}
        />
      )}
    </Sheet>
  );
}
