import { Logger } from '@nestjs/common';
import { runCommand } from './common/run-command';
import { checkConfiguration } from './config/check-configuration';

runCommand(async () => {
  // A provider's failure would be printed twice.
  Logger.overrideLogger(false);
  const results = await checkConfiguration(process.env);
  for (const { status, subject, detail } of results) {
    console.log(`${status.padEnd('FAILED'.length)} ${subject}: ${detail}`);
  }
  process.exitCode = Number(results.some(({ status }) => status === 'FAILED'));
});
