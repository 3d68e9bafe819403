import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  FormField,
  Row,
  SwitchRow,
  TimeField,
} from '../../../components/common/index.js';
import { space } from '../../../styles/theme.js';
import { WEEKDAYS } from '../../../utils/dates.js';

const TIME_WIDTH = 100;
const TIMES = { from: 'Start', to: 'Finish' };

/** One weekday of the form: whether it is worked, and from when to when. */
export default function WeekdayHours({ control, name }) {
  const { weekday, works } = useWatch({ control, name });
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.day}>
      <FormField
        control={control}
        name={`${name}.works`}
        as={SwitchRow}
        label={WEEKDAYS[weekday]}
      />
      {works && (
        <Row wrap align="flex-start" style={styles.times}>
          {Object.entries(TIMES).map(([field, label]) => (
            <FormField
              key={field}
              control={control}
              name={`${name}.${field}`}
              as={TimeField}
              label={label}
              aria-label={`${label} on ${WEEKDAYS[weekday]}`}
              style={[styles.time, { flexBasis: TIME_WIDTH * fontScale }]}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  times: { paddingBottom: space.md },
  time: { flexGrow: 1 },
});
