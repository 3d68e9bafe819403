import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Tabs, useReveal } from '../../../components/common/index.js';
import HealthRows from '../../../components/patients/HealthRows.jsx';
import { space } from '../../../styles/theme.js';
import { profileTabs } from '../profileTabs.js';
import ConsentRows from './ConsentRows.jsx';
import ContactRows from './ContactRows.jsx';
import DeleteButton from './DeleteButton.jsx';
import RecordRow from './RecordRow.jsx';

const DETAILS = { value: 'details', label: 'Details' };

/** The profile's tabs, and the one that is open. */
export default function ProfileSections({ patient }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const frame = useRef(null);
  const { reveal } = useReveal();
  const { height } = useWindowDimensions();
  const { value, component: Section } =
    profileTabs.find(each => each.value === params.tab) ?? DETAILS;

  useEffect(() => {
    if (params.tab) {
      reveal(frame.current);
    }
  }, [params, reveal]);

  // Its least height keeps the tabs still while the next one loads.
  return (
    <Column
      ref={frame}
      collapsable={false}
      style={{ marginTop: space.xs, minHeight: height * 0.8 }}
    >
      <Tabs
        options={[DETAILS, ...profileTabs]}
        value={value}
        onChange={chosen => navigation.setParams({ tab: chosen })}
      />
      {Section ? (
        <Section patientId={patient.id} />
      ) : (
        <>
          <ContactRows patient={patient} />
          {/* An edit would resend `archived`, overriding a restore on another phone. */}
          {!patient.archived && <ConsentRows patient={patient} />}
          {!patient.archived && <HealthRows patient={patient} />}
          <RecordRow patient={patient} />
          {!patient.archived && <DeleteButton patient={patient} />}
        </>
      )}
    </Column>
  );
}
