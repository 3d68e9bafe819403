import { treatmentNamesOf } from '@footround/domain/notes/treatments';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  ChoiceChips,
  IconBox,
  Row,
  Text,
} from '../../../components/common/index.js';
import { space } from '../../../styles/theme.js';
import { useDraftField } from '../useDraft.js';
import CopiedChip from './CopiedChip.jsx';

export default function TreatmentsCard({ session, catalogue }) {
  const navigation = useNavigation();
  const done = useDraftField(session, 'treatmentsDone');
  const current = catalogue.filter(each => !each.archived).map(({ id }) => id);
  const ids = [...new Set([...current, ...done])];
  const names = treatmentNamesOf({ treatmentsDone: ids }, catalogue);
  return (
    <Card style={styles.card}>
      <Row gap="sm" wrap>
        <IconBox icon="medical-bag" size={30} solid={done.length > 0} />
        <Text role="heading" variant="heading" style={styles.title}>
          Treatments
        </Text>
        {done.length > 0 && <CopiedChip session={session} />}
      </Row>
      {ids.length ? (
        <ChoiceChips
          aria-label="Treatments performed"
          multiple
          options={ids.map((value, index) => ({ value, label: names[index] }))}
          value={done}
          onChange={treatmentsDone =>
            session.change(() => ({ treatmentsDone }))
          }
        />
      ) : (
        <Button
          label="Add treatments to your catalogue"
          variant="secondary"
          compact
          onPress={() => navigation.navigate('Catalogue')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  title: { flexGrow: 1 },
});
