import {
  Button,
  EmptyState,
  Notice,
  ProgressBar,
  Screen,
} from '../../components/common/index.js';
import { countOf } from '../../utils/words.js';
import ImportAdvice from './components/ImportAdvice.jsx';
import ImportPreview from './components/ImportPreview.jsx';
import { useImport } from './useImport.js';

const TITLE = 'Import patients';

const afterwards = ({ faulty }) =>
  faulty.length
    ? `${countOf(faulty.length, 'row')} had problems. Mend the file and import it again. Nobody is added twice.`
    : 'Check each patient’s alerts and consent at their next visit.';

export default function ImportScreen({ navigation }) {
  const { preview, progress = 0, added, failure, choose, add } = useImport();
  const chooseAnother = {
    label: 'Choose another file',
    busy: choose.busy,
    onPress: choose.run,
  };

  if (!preview) {
    return (
      <Screen
        title={TITLE}
        footer={<Button {...chooseAnother} label="Choose a CSV file" />}
      >
        {failure ? (
          <Notice
            tone="danger"
            title="Couldn’t read that file"
            body={failure}
            inSight
          />
        ) : null}
        <ImportAdvice />
      </Screen>
    );
  }

  if (added !== undefined) {
    const seePatients = () => navigation.popTo('Tabs', { screen: 'Patients' });
    return (
      <Screen
        title={TITLE}
        footer={<Button label="See patients" onPress={seePatients} />}
      >
        <EmptyState
          icon="account-multiple-check-outline"
          tone="good"
          title={`${countOf(added, 'patient')} added`}
          hint={afterwards(preview)}
          action={{ ...chooseAnother, variant: 'secondary' }}
        />
      </Screen>
    );
  }

  const ready = countOf(preview.ready.length, 'patient');
  if (add.busy) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="account-multiple-plus-outline"
          title={`Adding ${ready}`}
          hint="Keep Footround open until this is done."
        >
          <ProgressBar label="Patients added" value={progress} />
        </EmptyState>
      </Screen>
    );
  }

  const canAdd = preview.ready.length > 0;
  return (
    <Screen
      title={TITLE}
      subtitle={preview.name}
      scroll={false}
      footer={
        canAdd ? (
          <Button label={`Add ${ready}`} onPress={add.run} />
        ) : (
          <Button {...chooseAnother} />
        )
      }
    >
      <ImportPreview
        preview={preview}
        failure={failure}
        action={canAdd ? chooseAnother : undefined}
      />
    </Screen>
  );
}
