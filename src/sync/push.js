/** Sends the queue until nothing waits. Resolves to whether any write went in. */
export async function push(store, backend) {
  let anyTaken = false;
  for (;;) {
    const writes = await store.sync.nextBatch();
    if (!writes.length) {
      return anyTaken;
    }
    const { results, firstCursor } = await backend.push(writes);
    await store.sync.receiveResults(writes, results, firstCursor);
    anyTaken ||= results.some(result => result.status !== 'rejected');
  }
}
