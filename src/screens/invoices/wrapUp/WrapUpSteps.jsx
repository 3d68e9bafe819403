import { fullName } from '@footround/domain/records/patient';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { Screen } from '../../../components/common/index.js';
import InvoiceMessageButtons from '../../../components/messages/InvoiceMessageButtons.jsx';
import VisitRecommendations from '../../../components/recommendations/VisitRecommendations.jsx';
import BookingCard from './BookingCard.jsx';
import PaymentCard from './PaymentCard.jsx';
import StepFooter from './StepFooter.jsx';
import UnbilledNotice from './UnbilledNotice.jsx';
import { useBookingStep } from './useBookingStep.js';
import { usePaymentStep } from './usePaymentStep.js';

export default function WrapUpSteps({
  invoice,
  patient,
  dueMinor,
  nextVisit,
  unbilledLines,
}) {
  const navigation = useNavigation();
  const { appointmentId } = invoice;
  const steps = {
    payment: usePaymentStep({ invoice, dueMinor }),
    booking: useBookingStep({ appointmentId, patient, nextVisit }),
    leaving: {
      open: true,
      buttons: {
        main: {
          label: 'Back to Today',
          onPress: () => navigation.popTo('Tabs', { screen: 'Today' }),
        },
      },
    },
  };
  const current = Object.keys(steps).find(name => steps[name].open);

  const body = useRef(null);
  const bookingCard = useRef(null);
  useEffect(() => {
    if (current === 'booking') {
      body.current.reveal(bookingCard.current);
    }
  }, [current]);

  return (
    <Screen
      title="Wrap up"
      subtitle={fullName(patient)}
      bodyRef={body}
      footer={<StepFooter key={current} {...steps[current].buttons} />}
    >
      {steps.payment.open && unbilledLines.length > 0 && (
        <UnbilledNotice invoice={invoice} lines={unbilledLines} />
      )}
      <PaymentCard invoice={invoice} dueMinor={dueMinor} step={steps.payment} />
      <View ref={bookingCard} collapsable={false}>
        <BookingCard nextVisit={nextVisit} step={steps.booking} />
      </View>
      <InvoiceMessageButtons invoice={invoice} />
      <VisitRecommendations
        patientId={patient.id}
        appointmentId={appointmentId}
        unexplained={invoice.status !== 'draft'}
      />
    </Screen>
  );
}
