import { formatMoney } from '@footround/domain/money';
import Mustache from 'mustache';

const PAGE = `<!doctype html>
<html lang="en-GB">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Stand-in card gateway</title>
<link rel="icon" href="data:,">
<style>
  body { max-width: 28rem; margin: 2rem auto; padding: 0 1rem; font: 1.125rem/1.5 system-ui; }
  button { display: block; width: 100%; margin-top: 0.75rem; padding: 1rem; font: inherit; }
</style>
<main>
  <h1>Stand-in card gateway</h1>
  <p>{{description}}: <strong>{{amount}}</strong>. No card is asked for and no money moves.</p>
  <form method="post">
    {{#open}}
    <button name="outcome" value="succeeded">Approve the card</button>
    <button name="outcome" value="failed">Decline the card</button>
    {{/open}}
    {{^open}}<p>This page is spent: {{status}}.</p>{{/open}}
    <button>Go back</button>
  </form>
</main>`;

export const isOpen = payment => payment.status === 'requires_payment_method';

export const cardPage = payment =>
  Mustache.render(PAGE, {
    ...payment,
    amount: formatMoney(payment.amount, payment.currency),
    open: isOpen(payment),
  });
