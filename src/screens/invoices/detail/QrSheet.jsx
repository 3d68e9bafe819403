import { balanceOf } from '@footround/domain/invoices/balance';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import {
  Button,
  EmptyState,
  Loaded,
  Notice,
  Sheet,
  Text,
} from '../../../components/common/index.js';
import { lookOf } from '../../../components/invoices/invoiceStatus.js';
import { useMoney } from '../../../hooks/useMoney.js';
import { useQuery } from '../../../hooks/useQuery.js';
import { useRuntime } from '../../../hooks/useRuntime.js';
import { invoiceDetails } from '../../../store/invoices/details.js';
import { colors } from '../../../styles/theme.js';

// The payer is standing there, so look for their payment more often than usual.
const WATCH_EVERY_MS = 4000;
const QUIET_ZONE = 4;

function QrCode({ text }) {
  const { size, path } = useMemo(() => {
    const code = encode(text, { ecc: 'M', border: QUIET_ZONE });
    const squares = code.data.flatMap((row, y) =>
      row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return { size: code.size, path: squares.join('') };
  }, [text]);
  return (
    <View
      accessible
      role="img"
      aria-label="QR code of the payment link"
      style={styles.code}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={colors.text} />
      </Svg>
    </View>
  );
}

function CodeOrOutcome({ details: { invoice, paymentWaiting }, url }) {
  const money = useMoney();
  if (invoice.status !== 'issued') {
    const { icon, tone } = lookOf(invoice.status);
    return (
      <EmptyState
        icon={icon}
        tone={tone}
        title={`${invoice.number} is ${invoice.status}`}
      />
    );
  }
  return (
    <>
      <Text variant="display" center>
        {money.format(balanceOf(invoice))}
      </Text>
      {paymentWaiting && (
        <Notice
          tone="warning"
          body="The latest payment hasn’t synced, so the link still asks for the old amount. Ask them to wait before paying."
        />
      )}
      <QrCode text={url} />
      <Text color="secondary" center>
        Point a phone’s camera at this to open {invoice.number} and see how to
        pay.
      </Text>
    </>
  );
}

/** Shows an invoice's payment link (`url`) as a QR code, until it is paid. */
export default function QrSheet({ invoiceId, url, close }) {
  const { syncNow } = useRuntime();
  useEffect(() => {
    const timer = setInterval(syncNow, WATCH_EVERY_MS);
    return () => clearInterval(timer);
  }, [syncNow]);

  return (
    <Sheet title="Scan to pay" footer={<Button label="Done" onPress={close} />}>
      <Loaded query={useQuery(invoiceDetails, invoiceId)}>
        {details => <CodeOrOutcome details={details} url={url} />}
      </Loaded>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', width: '85%', maxWidth: 320, aspectRatio: 1 },
});
