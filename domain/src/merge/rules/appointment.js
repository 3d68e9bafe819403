import { RuleError } from '../../RuleError.js';

export function mergeAppointment({ current, incoming, newer }) {
  if (current && current.patientId !== incoming.patientId) {
    throw new RuleError(
      'invalid',
      'patientId: A visit cannot move to another patient. Cancel it and book again.',
    );
  }
  if (current?.status === 'completed' && incoming.status !== 'completed') {
    return current;
  }
  if (incoming.status === 'cancelled' && !incoming.cancelReason?.trim()) {
    throw new RuleError(
      'invalid',
      'cancelReason: Give a reason for cancelling',
    );
  }
  return newer ? incoming : current;
}
