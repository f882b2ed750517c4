import { ConfigModule } from '@nestjs/config';

/** Loads `.env`, runs `command`, and on failure exits with its message as the only output. */
export function runCommand(command: () => Promise<void>): void {
  ConfigModule.forRoot()
    .then(command)
    .catch((error: Error) => {
      console.error(error.message);
      process.exit(1);
    });
}
