import { FEET } from '@footround/domain/recommendations/site';
import { useWatch } from 'react-hook-form';
import {
  ChoiceChips,
  FormField,
  PickerField,
  SwitchRow,
} from '../common/index.js';
import FrequencyField from './FrequencyField.jsx';

const FOOT_OPTIONS = FEET.map(foot => ({
  value: foot,
  label: foot.split(' ')[0],
  'aria-label': foot,
}));

/** The fields of the recommendation sheet. `catalogue` includes archived treatments. */
export default function RecommendationFields({ form, catalogue }) {
  const { control, setValue, clearErrors } = form;
  const [treatmentId, foot, advice] = useWatch({
    control,
    name: ['treatmentId', 'foot', 'advice'],
  });
  const find = id => catalogue.find(each => each.id === id);
  const treatment = find(treatmentId);
  const ownAdvice = Boolean(advice.trim()) && advice !== treatment?.advice;
  const set = (name, value) => setValue(name, value, { shouldDirty: true });

  function chooseTreatment(id) {
    if (id === treatmentId) {
      return;
    }
    set('treatmentId', id);
    set('title', find(id)?.name ?? '');
    set('keepAdvice', false);
    clearErrors('title');
    if (!ownAdvice) {
      set('advice', find(id)?.advice ?? '');
    }
  }

  const offered = catalogue
    .filter(each => !each.archived || each === treatment)
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <>
      {offered.length > 0 && (
        <PickerField
          label="From your catalogue"
          options={[{ value: null, label: 'None: type it below' }, ...offered]}
          value={treatmentId}
          onChange={chooseTreatment}
        />
      )}
      {!treatment && (
        <FormField control={control} name="title" label="Treatment" />
      )}
      <ChoiceChips
        label="Foot"
        optional
        options={FOOT_OPTIONS}
        value={foot}
        onChange={chosen => set('foot', chosen === foot ? null : chosen)}
      />
      <FormField
        control={control}
        name="place"
        label="Site"
        optional
        placeholder="Such as heel or big toenail"
        autoCapitalize="none"
      />
      <FormField control={control} name="frequencyWeeks" as={FrequencyField} />
      <FormField
        control={control}
        name="advice"
        label="Advice"
        hint="The patient reads this, so use plain words."
        multiline
      />
      {treatment && ownAdvice && (
        <FormField
          control={control}
          name="keepAdvice"
          as={SwitchRow}
          label="Keep as the usual advice"
          hint={`Filled in whenever you recommend ${treatment.name}.`}
        />
      )}
      <FormField control={control} name="product" label="Product" optional />
    </>
  );
}
