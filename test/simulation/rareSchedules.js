// Hard cases that chance seldom reaches. Every run plays them first.
const act = (phone, action, choice) => ({ kind: 'act', phone, action, choice });
const sync = (phone, ...mishaps) => ({
  kind: 'sync',
  phone,
  fates: mishaps.map(mishap => ({ mishap })),
});
const restore = { kind: 'restore' };

const STEPS = {
  'an alert is put back after a newer edit that never saw it': [
    act(1, 'addAlert', 1),
    sync(1),
    act(0, 'addAlert', 1),
    restore,
  ],
  'one draft is issued on both sides of a restore': [
    act(0, 'issueDraft', 0),
    sync(0),
    restore,
    sync(1),
    act(1, 'issueDraft', 0),
  ],
  'a note is begun for a patient whom the same phone deleted': [
    act(0, 'start', 0),
    act(0, 'deletePatient', 1),
    sync(0),
    act(0, 'writeNote', 5),
  ],
  'two locks overtake the same draft, either side of a restore': [
    act(1, 'lockNote', 9),
    act(0, 'lockNote', 5),
    act(2, 'writeNote', 0),
    sync(2),
    sync(1),
    restore,
    sync(2),
  ],
  'a note changes between the pages that bring a visit and its invoice': [
    act(1, 'discardInvoice', 1),
    act(1, 'deletePatient', 7),
    act(1, 'editPractice', 2),
    act(1, 'lockNote', 4),
    sync(1),
    sync(0, null, 'requestLost'),
    act(0, 'addAddendum', 5),
  ],
  'a draft is discarded before the page that brings its replacement': [
    act(0, 'issue', 5),
    act(0, 'cancel', 1),
    act(0, 'voidInvoice', 11),
    act(0, 'book', 8),
    act(0, 'addAlert', 6),
    sync(0),
    act(1, 'pay', 8),
    sync(1, 'requestRepeated', 'replyLost'),
    sync(1, 'replyLate'),
    act(1, 'discardInvoice', 6),
    sync(1, 'replyLost'),
  ],
  'a duplicate request applies a payment that was refused and then discarded': [
    restore,
    act(1, 'pay', 0),
    sync(1),
    sync(1, 'requestRepeated', null, 'replyLate'),
    { kind: 'discardRefusedWrite', phone: 1 },
  ],
  'an edit is queued at a restore, and the upload is interrupted': [
    act(1, 'issue', 2),
    sync(1),
    restore,
    act(1, 'voidInvoice', 3),
    sync(1),
    sync(1, null, 'requestLost'),
    { kind: 'discardRefusedWrite', phone: 1 },
  ],
  'a losing lock adds its addendum, then uploads first after a restore': [
    act(0, 'lockNote', 0),
    act(1, 'lockNote', 0),
    act(0, 'addAddendum', 0),
    sync(0, 'requestLate'),
    sync(1),
    { kind: 'deliverLate', choice: 0 },
    sync(1),
    restore,
  ],
  'the server is restored again between an upload and its pull': [
    restore,
    sync(0),
    sync(0, null, 'requestLost'),
    act(0, 'reverse', 1),
    sync(0, 'replyLate'),
    restore,
  ],
};

export const rareSchedules = Object.values(STEPS).map(steps => [
  { phoneCount: 3, steps },
]);
