import { localDay } from '@footround/domain/days';
import { VISIT_REASONS } from '@footround/domain/diary/reasons';
import { fullName } from '@footround/domain/records/patient';
import { useRef } from 'react';
import { View } from 'react-native';
import { useAfterDoubleTap } from '../../hooks/useAfterDoubleTap.js';
import { useQuery } from '../../hooks/useQuery.js';
import { visitById } from '../../store/diary/visits.js';
import { countOf } from '../../utils/words.js';
import {
  Button,
  FormField,
  Notice,
  Sheet,
  SwitchRow,
} from '../common/index.js';
import DurationField from './booking/DurationField.jsx';
import LaterVisits from './booking/LaterVisits.jsx';
import PatientField from './booking/PatientField.jsx';
import RepeatFields from './booking/RepeatFields.jsx';
import SlotSuggestions from './booking/SlotSuggestions.jsx';
import TimeNotices from './booking/TimeNotices.jsx';
import { useBookingForm } from './booking/useBookingForm.js';
import { useBookingPlan } from './booking/useBookingPlan.js';
import { useSaveBooking } from './booking/useSaveBooking.js';
import DayAndTime from './DayAndTime.jsx';
import ReasonField from './ReasonField.jsx';

const bookLabel = count => (count > 1 ? `Book ${count} visits` : 'Book visit');

/**
 * Books a visit, from any of `patientId`, `start` (or the `day` to look from),
 * `durationMin`, `address` and `reason`; or edits a stored `visit`.
 * It closes with the saved visit.
 */
export default function BookingSheet({ visit, close, ...given }) {
  const { form, values, patient, suggestions, suggestFrom } = useBookingForm(
    visit ?? given,
  );
  const { control, handleSubmit, setValue, formState } = form;
  const following =
    useQuery(visitById, visit?.id, { skip: !visit }).data?.following ?? [];
  const plan = useBookingPlan(values, visit && [visit, ...following]);
  const [first] = plan.visits;
  const ready = useAfterDoubleTap();
  const body = useRef(null);
  const notices = useRef(null);
  const laterVisits = useRef(null);

  const save = useSaveBooking({
    editing: Boolean(visit),
    onSaved: close,
    onClash: start =>
      body.current.reveal(
        (start === values.start ? notices : laterVisits).current,
      ),
  });
  const pick = start =>
    setValue('start', start, { shouldDirty: true, shouldValidate: true });

  // An address that was typed for one patient must not pass to another.
  function dropAddress(patientId) {
    if (patient && patientId !== patient.id) {
      form.resetField('address');
    }
  }

  return (
    <Sheet
      title={visit ? 'Edit appointment' : 'New appointment'}
      subtitle={visit && fullName(visit.patient)}
      dirty={formState.isDirty}
      bodyRef={body}
      footer={
        <Button
          label={visit ? 'Save changes' : bookLabel(plan.kept.length)}
          ready={ready}
          busy={save.busy}
          onPress={handleSubmit(checked => save.run(checked, plan.kept))}
        />
      }
    >
      {!visit && (
        <FormField
          control={control}
          name="patientId"
          as={PatientField}
          patient={patient}
          day={values.start ? localDay(values.start) : given.day}
          onChange={dropAddress}
        />
      )}
      <SlotSuggestions
        query={suggestions}
        value={values.start}
        onChange={pick}
      />
      <FormField
        control={control}
        name="start"
        as={DayAndTime}
        onChange={start => suggestFrom(localDay(start))}
      />
      {first?.check && (
        <TimeNotices ref={notices} visit={first} onPick={pick} />
      )}
      {plan.error && <Notice tone="danger" body={plan.error.message} />}
      <FormField
        control={control}
        name="durationMin"
        as={DurationField}
        label="Duration"
      />
      <FormField
        control={control}
        name="address"
        label="Visit address"
        placeholder="The patient’s home"
        kind="name"
        multiline
      />
      <FormField
        control={control}
        name="reason"
        as={ReasonField}
        common={VISIT_REASONS}
        optional
        scroll
      />
      {!visit && <RepeatFields form={form} patient={patient} />}
      {following.length > 0 && (
        <FormField
          control={control}
          name="following"
          as={SwitchRow}
          label="Change the following visits too"
          hint={`${countOf(following.length, 'later visit')} in this series`}
        />
      )}
      {plan.visits.length > 1 && (
        <View ref={laterVisits} collapsable={false}>
          <LaterVisits
            plan={plan}
            skippedText={visit ? 'Stays as it was' : 'Will not be booked'}
          />
        </View>
      )}
    </Sheet>
  );
}
