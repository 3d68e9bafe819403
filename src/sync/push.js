const TOO_LARGE = 413;

// The server, or a proxy before it, may take less than a whole batch.
async function sendBatch(backend, writes, cursor) {
  try {
    return { ...(await backend.push(writes, cursor)), writes };
  } catch (error) {
    if (error.status !== TOO_LARGE || writes.length === 1) {
      throw error;
    }
    const firstHalf = writes.slice(0, Math.ceil(writes.length / 2));
    return sendBatch(backend, firstHalf, cursor);
  }
}

/** Sends the queue until nothing waits. Resolves to whether any write went in. */
export async function push(store, backend) {
  let anyTaken = false;
  for (;;) {
    const batch = await store.sync.getNextBatch();
    if (!batch.length) {
      return anyTaken;
    }
    const { cursor } = store.sync.state();
    const { writes, results, firstCursor } = await sendBatch(
      backend,
      batch,
      cursor,
    );
    await store.sync.receiveResults(writes, results, firstCursor);
    anyTaken ||= results.some(result => result.status !== 'rejected');
  }
}
