#!/usr/bin/env node
import { createRequire } from 'node:module';
import { program } from 'commander';
import { serve } from '../src/commands/serve.js';
import { OperatorError } from '../src/OperatorError.js';
import { describeSettings } from '../src/settings.js';

const { name, description, version } = createRequire(import.meta.url)(
  '../package.json',
);

// Databases and backups hold health records: only their owner may read them.
process.umask(0o077);

program
  .name(name)
  .description(description)
  .version(version)
  .addHelpText('afterAll', `\nEnvironment:\n${describeSettings()}`);

program
  .command('serve')
  .description('bring the database up to date, then listen')
  .action(() => serve(process.env));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) {
    throw error;
  }
  program.error(error.message);
}
