import {
  CONSENT_KINDS,
  consentOf,
  earlierConsentsOf,
} from '@footround/domain/patients/consent';
import { ListGroup, ListRow, Text } from '../../../components/common/index.js';
import {
  CONSENT_WORDS,
  describeConsent,
} from '../../../components/patients/consentForm.js';
import ConsentSheet from '../../../components/patients/ConsentSheet.jsx';
import { useSheets } from '../../../hooks/useSheets.js';
import { useTask } from '../../../hooks/useTask.js';

export default function ConsentRows({ patient }) {
  const sheets = useSheets();
  const change = useTask(kind => sheets.open(ConsentSheet, { patient, kind }));
  return (
    <ListGroup title="Consent">
      {CONSENT_KINDS.map(kind => {
        const consent = consentOf(patient, kind);
        const { title, icon } = CONSENT_WORDS[kind];
        return (
          <ListRow
            key={kind}
            icon={consent.given ? icon : 'minus-circle-outline'}
            tone={consent.given ? 'good' : 'warning'}
            title={title}
            subtitle={describeConsent(consent)}
            onPress={() => change.run(kind)}
          >
            {earlierConsentsOf(patient, kind).map((answer, index) => (
              <Text key={index} variant="small" color="muted">
                Earlier: {describeConsent(answer)}
              </Text>
            ))}
          </ListRow>
        );
      })}
    </ListGroup>
  );
}
