import { STARTER_PHRASES } from '@footround/domain/notes/starters';
import { allTemplates } from '@footround/domain/notes/templates';
import { defineQuery } from '../defineQuery.js';

/** The one-tap phrases, by section. */
export const phrasesBySection = defineQuery(['phraseList'], async db => {
  const saved = await db.records('SELECT data FROM phraseLists');
  return {
    ...STARTER_PHRASES,
    ...Object.fromEntries(saved.map(list => [list.id, list.phrases])),
  };
});

export const savePhrases = (tx, { section, phrases }) =>
  tx.save('phraseList', { id: section, phrases });

export const noteTemplates = defineQuery(['noteTemplate'], async db =>
  allTemplates(
    await db.records(
      'SELECT data FROM noteTemplates ORDER BY name COLLATE NOCASE',
    ),
  ),
);

export const saveNoteTemplate = (tx, fields) => tx.save('noteTemplate', fields);

export const removeNoteTemplate = (tx, id) => tx.remove('noteTemplate', id);
