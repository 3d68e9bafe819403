import { peopleToCall } from '@footround/domain/patients/contacts';
import { fullName } from '@footround/domain/records/patient';
import { useNavigation } from '@react-navigation/native';
import { useBooking } from '../../../components/appointments/useBooking.js';
import {
  Button,
  IconButton,
  Row,
  Screen,
} from '../../../components/common/index.js';
import PatientAlerts from '../../../components/patients/PatientAlerts.jsx';
import useCallPatient from '../../../components/patients/useCallPatient.jsx';
import { useCramped } from '../../../hooks/useCramped.js';
import DeletedNotice from './DeletedNotice.jsx';
import ProfileHeader from './ProfileHeader.jsx';
import ProfileSections from './ProfileSections.jsx';

function MainActions({ patient }) {
  const call = useCallPatient();
  const cramped = useCramped();
  const book = useBooking();
  return (
    <Row gap="sm">
      {peopleToCall(patient).length > 0 && (
        <IconButton
          icon="phone-outline"
          label="Call"
          tone="info"
          onPress={() => call(patient)}
        />
      )}
      <Button
        label="Book a visit"
        icon={!cramped && 'calendar-plus'}
        fill
        onPress={() => book({ patientId: patient.id })}
      />
    </Row>
  );
}

export default function Profile({ patient }) {
  const navigation = useNavigation();
  const listed = !patient.archived;
  return (
    <Screen
      title="Patient"
      subtitle={fullName(patient)}
      actions={
        listed && (
          <Button
            label="Edit"
            icon="pencil-outline"
            variant="quiet"
            compact
            onPress={() =>
              navigation.navigate('PatientForm', { patientId: patient.id })
            }
          />
        )
      }
      footer={listed && <MainActions patient={patient} />}
    >
      {!listed && <DeletedNotice patient={patient} />}
      <ProfileHeader patient={patient} />
      {listed && <PatientAlerts patient={patient} />}
      <ProfileSections patient={patient} />
    </Screen>
  );
}
