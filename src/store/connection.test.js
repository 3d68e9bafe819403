import { createConnection } from './connection.js';

function recordingConnection() {
  const ran = [];
  const driver = {
    execute: async text => ran.push(text),
    close: async () => ran.push('closed'),
  };
  return { ran, connection: createConnection(driver) };
}

const inThreeSteps = name => async sql => {
  for (const step of [1, 2, 3]) {
    await sql(`${name} ${step}`);
  }
};

test('a short read does not wait for a long one', async () => {
  const { ran, connection } = recordingConnection();
  await Promise.all([
    connection.read(inThreeSteps('long')),
    connection.read(sql => sql('short')),
  ]);
  expect(ran).toEqual(['long 1', 'short', 'long 2', 'long 3']);
});

test('a transaction and closing each have the database to themselves', async () => {
  const { ran, connection } = recordingConnection();
  await Promise.all([
    connection.read(inThreeSteps('before')),
    connection.read(() => {}),
    connection.transaction(inThreeSteps('write')),
    connection.read(inThreeSteps('after')),
    connection.close(),
  ]);
  expect(ran).toEqual([
    ...['before 1', 'before 2', 'before 3'],
    ...['BEGIN IMMEDIATE', 'write 1', 'write 2', 'write 3', 'COMMIT'],
    ...['after 1', 'after 2', 'after 3', 'closed'],
  ]);
});

test('a failed read or transaction holds up nothing', async () => {
  const { ran, connection } = recordingConnection();
  const fail = () => Promise.reject(new Error('No'));
  const outcomes = await Promise.allSettled([
    connection.read(fail),
    connection.transaction(fail),
    connection.read(sql => sql('next')),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual([
    'rejected',
    'rejected',
    'fulfilled',
  ]);
  expect(ran).toEqual(['BEGIN IMMEDIATE', 'ROLLBACK', 'next']);
});
