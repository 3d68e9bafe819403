import { firstDayOf } from '@footround/domain/invoices/periods';
import { paymentName, TENDERS } from '@footround/domain/invoices/tenders';
import { useNavigation } from '@react-navigation/native';
import {
  EmptyState,
  ListGroup,
  SectionCard,
} from '../../../components/common/index.js';
import { formatDay } from '../../../utils/dates.js';
import { dotted } from '../../../utils/words.js';
import AmountCard from '../components/AmountCard.jsx';
import AmountRow from '../components/AmountRow.jsx';
import { TENDER_ICONS } from '../components/tenderIcons.js';
import MonthsChart from './MonthsChart.jsx';
import { monthName, taxYearDates } from './periodNames.js';

function Payments({ report }) {
  const navigation = useNavigation();
  return (
    <ListGroup title="Payments">
      {report.payments.map(payment => (
        <AmountRow
          key={payment.id}
          title={payment.patientName}
          amountMinor={payment.amountMinor}
          detail={dotted(paymentName(payment), payment.number)}
          onPress={() =>
            navigation.navigate('Invoice', { invoiceId: payment.invoiceId })
          }
        />
      ))}
    </ListGroup>
  );
}

function Days({ report, onOpen }) {
  return (
    <ListGroup title="By day">
      {[...report.days].reverse().map(({ period, amountMinor }) => (
        <AmountRow
          key={period}
          title={formatDay(period)}
          amountMinor={amountMinor}
          onPress={() => onOpen({ span: 'day', day: period })}
        />
      ))}
    </ListGroup>
  );
}

function Months({ report, onOpen }) {
  return (
    <ListGroup title="By month">
      {report.months
        .filter(month => month.amountMinor)
        .reverse()
        .map(month => (
          <AmountRow
            key={month.period}
            title={monthName(month)}
            amountMinor={month.amountMinor}
            onPress={() =>
              onOpen({ span: 'month', day: firstDayOf('month', month.period) })
            }
          />
        ))}
    </ListGroup>
  );
}

const BREAKDOWNS = { day: Payments, month: Days, taxYear: Months };

/** One period's takings. `onOpen({ span, day })` goes into a part of it. */
export default function TakingsReport({ name, report, onOpen }) {
  const { span, period, totalMinor, tenders, months, days, payments } = report;
  const Breakdown = BREAKDOWNS[span];
  const isMonth = span === 'month';
  return (
    <>
      <AmountCard
        label={`Taken · ${name}`}
        amountMinor={totalMinor}
        facts={[
          span === 'taxYear' && taxYearDates(period),
          'Money received, less refunds',
        ]}
      />
      {months?.some(month => month.amountMinor) && (
        <SectionCard
          title={
            isMonth ? `12 months to ${monthName({ period })}` : 'Month by month'
          }
        >
          <MonthsChart months={months} chosen={isMonth ? period : null} />
        </SectionCard>
      )}
      <ListGroup title="By method">
        {tenders.map(({ tender, amountMinor }) => (
          <AmountRow
            key={tender}
            icon={TENDER_ICONS[tender]}
            title={TENDERS[tender].name}
            amountMinor={amountMinor}
          />
        ))}
      </ListGroup>
      <Breakdown report={report} onOpen={onOpen} />
      {![tenders, days, payments].some(rows => rows?.length) && (
        <EmptyState
          icon="cash"
          title="Nothing taken"
          hint="Payments count here on the day that they were paid."
        />
      )}
    </>
  );
}
