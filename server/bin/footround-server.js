#!/usr/bin/env node
import { createRequire } from 'node:module';
import { InvalidArgumentError, Option, program } from 'commander';
import { backup } from '../src/commands/backup.js';
import { afterRestore, restore } from '../src/commands/restore.js';
import { serve } from '../src/commands/serve.js';
import { OperatorError } from '../src/OperatorError.js';
import { describeSettings } from '../src/settings.js';

const { name, description, version } = createRequire(import.meta.url)(
  '../package.json',
);

// Databases and backups hold health records: only their owner may read them.
process.umask(0o077);

function readCount(text) {
  if (!/^[1-9]\d{0,5}$/.test(text)) {
    throw new InvalidArgumentError('Give a whole number from 1 to 999999.');
  }
  return Number(text);
}

const skipOption = new Option(
  '--skip <count>',
  'invoice numbers to skip (500, plus 120 for each day of the backup’s age)',
).argParser(readCount);

const say = line => process.stdout.write(`${line}\n`);

program
  .name(name)
  .description(description)
  .version(version)
  .addHelpText('afterAll', `\nEnvironment:\n${describeSettings()}`);

program
  .command('serve')
  .description('bring the database up to date, then listen')
  .action(() => serve(process.env));

program
  .command('backup <file>')
  .description('copy the SQLite database to a new file, even while serving')
  .action(file => backup(process.env, file).then(say));

program
  .command('restore <file>')
  .description('replace the SQLite database with a backup; stop serving first')
  .addOption(skipOption)
  .action((file, options) => restore(process.env, file, options).then(say));

program
  .command('after-restore')
  .description('prepare a database that pg_restore or a snapshot brought back')
  .addOption(skipOption)
  .action(options => afterRestore(process.env, options).then(say));

try {
  await program.parseAsync();
} catch (error) {
  // The system's own refusals, such as of a path, explain themselves too.
  if (!(error instanceof OperatorError || error.syscall)) {
    throw error;
  }
  program.error(error.message);
}
