/** Stops a command, with a message for whoever hosts the server. */
export class OperatorError extends Error {
  name = 'OperatorError';
}
