import pLimit from 'p-limit';

const noAnswer = () => new Error('No answer');

/** What can become of one request, besides being answered. */
export const MISHAPS = [
  'requestLost',
  'requestRepeated',
  'requestLate',
  'replyLost',
  'replyLate',
  'serverKilled',
];

/** The way from every phone to the server. */
export function createNetwork(server) {
  const inTurn = pLimit(1);
  const deliver = (request, writesBeforeDeath) =>
    inTurn(() => server.answer(request, writesBeforeDeath)).catch(error => {
      serverErrors.push(error);
    });
  const serverErrors = [];
  const lateRequests = [];

  /** One phone's line. Its next requests meet the `fates`, in order. */
  function openLine() {
    const line = { fates: [], heldReplies: [], onHold: () => {} };

    async function carry(request, { mishap, writes }) {
      if (mishap === 'requestLate' || mishap === 'requestRepeated') {
        lateRequests.push(request);
      }
      if (mishap === 'requestLate' || mishap === 'requestLost') {
        return null;
      }
      const dies = mishap === 'serverKilled';
      const reply = await deliver(request, dies ? writes : undefined);
      if (mishap === 'replyLate') {
        await new Promise(release => {
          line.heldReplies.push(release);
          line.onHold();
        });
      }
      return mishap === 'replyLost' ? null : reply;
    }

    line.httpAdapter = async request => {
      const response = await carry(request, line.fates.shift() ?? {});
      if (response?.status !== 200) {
        throw Object.assign(noAnswer(), { response: response ?? undefined });
      }
      return response;
    };
    return line;
  }

  return {
    openLine,
    /** Hands the server a request that its phone gave up on long ago. */
    async deliverLate(choice) {
      const [request] = lateRequests.splice(choice % lateRequests.length, 1);
      await (request && deliver(request));
    },
    hasLateRequests: () => lateRequests.length > 0,
    /** Waits for the server to finish, and throws what it would answer with a 500. */
    async drain() {
      await inTurn(() => {});
      if (serverErrors.length) {
        throw serverErrors[0];
      }
    },
  };
}
