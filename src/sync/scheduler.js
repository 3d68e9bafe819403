const SYNC_TIMING = {
  afterWriteMs: 300,
  whileOpenMs: 30_000,
  retriesMs: [2000, 4000, 8000, 16_000, 32_000],
};

/**
 * Decides when `run` runs: one at a time, never offline, with backoff after a
 * failure and a pause once the retries are spent.
 */
export function createScheduler({ run, onStatus, online, timing }) {
  const { afterWriteMs, whileOpenMs, retriesMs } = timing ?? SYNC_TIMING;
  let timer = null;
  let running = null;
  let wantedAgain = false;
  let failures = 0;
  let stopped = false;

  function runIn(delay) {
    clearTimeout(timer);
    timer = setTimeout(start, delay);
  }

  function finish(error) {
    running = null;
    if (stopped) {
      return;
    }
    // Losing the signal mid-way spends none of the retries.
    if (!error || !online) {
      failures = 0;
      onStatus({ phase: 'idle', failure: null });
      runIn(wantedAgain ? afterWriteMs : whileOpenMs);
    } else if (failures < retriesMs.length) {
      onStatus({ phase: 'retrying', failure: error.message });
      runIn(retriesMs[failures++]);
    } else {
      onStatus({ phase: 'paused', failure: error.message });
    }
  }

  function start() {
    if (!running && online && !stopped) {
      clearTimeout(timer);
      wantedAgain = false;
      onStatus({ phase: 'syncing' });
      running = run().then(() => finish(), finish);
    }
    return running;
  }

  /** Resolves once a sync begun after this call has ended, well or badly. */
  async function now() {
    await running;
    failures = 0;
    await start();
  }

  return {
    now,
    soon() {
      wantedAgain = true;
      if (!running && !failures && !stopped) {
        runIn(afterWriteMs);
      }
    },
    setOnline(value) {
      const reconnected = value && !online;
      online = value;
      if (reconnected) {
        now();
      }
    },
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}
