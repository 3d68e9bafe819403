import { addDays, dateAt, localDay, toInstant } from '@footround/domain/days';
import { instantAt } from '@footround/domain/diary/times';
import { dueBack } from '../src/store/workflow/dueBack.js';
import { toDo } from '../src/store/workflow/toDo.js';
import { aMessage, anAppointment, anInvoice, aNote } from './builders.js';
import { storeScene } from './storeScene.js';

/** A day counted from the one on which the scene begins. */
export const day = offset => addDays('2027-03-16', offset);

/** A storeScene with short ways to write what To do is derived from. */
export async function workflowScene(options) {
  const scene = await storeScene(options);
  const { save, read, clock } = scene;
  const patientId = scene.patient.id;
  const visit = (offset, fields) =>
    save(
      'appointment',
      anAppointment({
        patientId,
        start: instantAt(day(offset), '10:00'),
        ...fields,
      }),
    );
  const lock = appointment =>
    save('note', aNote(appointment, { status: 'locked' }));
  const lines = async () => (await read(toDo, { limit: 3 })).lines;

  return {
    ...scene,
    visit,
    lock,
    seen: async (offset, fields) => lock(await visit(offset, fields)),
    invoice: fields =>
      save('invoice', anInvoice({ patientId, issuedAt: day(0), ...fields })),
    message: (template, about) =>
      save(
        'message',
        aMessage({
          patientId,
          template,
          sentAt: toInstant(clock.now),
          ...about,
        }),
      ),
    goTo(offset, time = '10:50') {
      clock.now = dateAt(day(offset), time).getTime();
    },
    lines,
    tasks: async () => (await lines()).map(line => line.task),
    async districts({ lapsed } = {}) {
      const today = localDay(clock.now);
      return (await read(dueBack, { today, lapsed, limit: 50 })).districts;
    },
  };
}
