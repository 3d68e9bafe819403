import { ageOn } from '@footround/domain/patients/birthDate';
import { fullName } from '@footround/domain/records/patient';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Avatar,
  Card,
  Loaded,
  Row,
  Tappable,
  Text,
} from '../../../components/common/index.js';
import { useMoney } from '../../../hooks/useMoney.js';
import { useToday } from '../../../hooks/useNow.js';
import { useQuery } from '../../../hooks/useQuery.js';
import { lastAndNextVisit } from '../../../store/diary/visits.js';
import { patientBalance } from '../../../store/invoices/balances.js';
import { colors, layout, radius, space } from '../../../styles/theme.js';
import { formatDate, formatRelativeDay } from '../../../utils/dates.js';

const STRIP = { count: 1, height: 62 };
const FACT_WIDTH = 80;

function Fact({ label, value, color, onPress }) {
  const { fontScale } = useWindowDimensions();
  const Frame = onPress ? Tappable : View;
  return (
    <Frame
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${label}, ${value}`}
      onPress={onPress}
      style={[styles.fact, { flexBasis: FACT_WIDTH * fontScale }]}
    >
      <Text variant="caption" color="secondary" center>
        {label}
      </Text>
      <Text variant="label" color={color} center>
        {value}
      </Text>
    </Frame>
  );
}

function Facts({ visits, balance }) {
  const navigation = useNavigation();
  const today = useToday();
  const money = useMoney();
  const owed = balance.outstandingMinor - balance.owedBackMinor;

  const visitFact = (visit, otherwise) =>
    visit
      ? {
          value: formatRelativeDay(visit.start, today),
          color: 'primary',
          onPress: () =>
            navigation.navigate('Appointment', { appointmentId: visit.id }),
        }
      : { value: otherwise };

  return (
    <View style={styles.strip}>
      <Fact label="Last visit" {...visitFact(visits.last, 'None yet')} />
      <Fact label="Next visit" {...visitFact(visits.next, 'Not booked')} />
      <Fact
        label={owed < 0 ? 'Owed back' : 'Balance'}
        value={money.format(Math.abs(owed))}
        color={owed > 0 ? 'danger' : 'text'}
        onPress={() => navigation.setParams({ tab: 'invoices' })}
      />
    </View>
  );
}

export default function ProfileHeader({ patient }) {
  const today = useToday();
  const visitsQuery = useQuery(lastAndNextVisit, patient.id);
  const balanceQuery = useQuery(patientBalance, patient.id);
  const name = fullName(patient);
  return (
    <Card style={styles.card}>
      <Row gap="lg" wrap>
        <Avatar name={name} size={72} />
        <View style={layout.shrink}>
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
            {name}
          </Text>
          <Text color="secondary">Aged {ageOn(patient.dob, today)}</Text>
          <Text variant="small" color="secondary">
            Born {formatDate(patient.dob)}
          </Text>
        </View>
      </Row>
      <Loaded query={visitsQuery} {...STRIP}>
        {visits => (
          <Loaded query={balanceQuery} {...STRIP}>
            {balance => <Facts visits={visits} balance={balance} />}
          </Loaded>
        )}
      </Loaded>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.feature },
  // The gaps show its colour as rules, however the facts wrap.
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fact: {
    flexGrow: 1,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    backgroundColor: colors.page,
  },
});
