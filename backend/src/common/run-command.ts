import { ConfigModule } from '@nestjs/config';

/** Loads `.env`, runs `executeCommand`, and on failure exits with its message as the only output. */
export function runCommand(executeCommand: () => Promise<void>): void {
  ConfigModule.forRoot()
    .then(executeCommand)
    .catch((error: Error) => {
      console.error(error.message);
      process.exit(1);
    });
}
