import { fullAddress } from '@footround/domain/patients/address';
import { hasCarer } from '@footround/domain/patients/contacts';
import { callLink, formatPhone } from '@footround/domain/patients/phones';
import { useOpenMaps } from '../../../components/appointments/useOpenMaps.js';
import { ListGroup } from '../../../components/common/index.js';
import Detail from '../../../components/patients/Detail.jsx';
import { useRuntime } from '../../../hooks/useRuntime.js';
import { useTask } from '../../../hooks/useTask.js';

function whatCarerGets({ carerGetsMessages, carerGetsInvoices }) {
  if (carerGetsMessages) {
    return carerGetsInvoices ? 'Messages and invoices' : 'Messages';
  }
  return carerGetsInvoices ? 'Invoices' : null;
}

/** How to reach a patient, and their carer if they have one. */
export default function ContactRows({ patient }) {
  const { sharing } = useRuntime().device;
  const openMaps = useOpenMaps();
  const dial = useTask(number => sharing.openUrl(callLink(number))).run;
  const { phone, email, accessNotes, carerName, carerPhone, carerEmail } =
    patient;
  const carerGets = whatCarerGets(patient);

  const calling = (label, number) =>
    callLink(number) && {
      label,
      icon: 'phone-outline',
      onPress: () => dial(number),
    };

  return (
    <>
      <ListGroup title="Contact">
        <Detail
          label="Address"
          value={`${patient.address}\n${patient.postcode}`}
          action={{
            label: 'Open in maps',
            icon: 'navigation-variant-outline',
            onPress: () => openMaps(fullAddress(patient)),
          }}
        />
        {accessNotes ? (
          <Detail label="Access notes" value={accessNotes} />
        ) : null}
        <Detail
          label="Phone"
          value={formatPhone(phone)}
          action={calling('Call the patient', phone)}
        />
        <Detail label="E-mail" value={email} />
      </ListGroup>
      {hasCarer(patient) && (
        <ListGroup title="Carer or relative">
          <Detail label="Name" value={carerName} />
          <Detail
            label="Phone"
            value={formatPhone(carerPhone)}
            action={calling('Call the carer', carerPhone)}
          />
          {carerEmail ? <Detail label="E-mail" value={carerEmail} /> : null}
          {carerGets && <Detail label="Gets" value={carerGets} />}
        </ListGroup>
      )}
    </>
  );
}
