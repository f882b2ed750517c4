import { NestFactory } from '@nestjs/core';
import { AppModule } from '@stopfolio/backend/src/app.module';
import { createWebRouter } from '@stopfolio/backend/src/web/create-web-router';

async function runDevServer(): Promise<void> {
  const application = await NestFactory.create(AppModule, { logger: ['error'] });
  if (process.env.WEB_DIRECTORY) {
    application.use(createWebRouter(process.env.WEB_DIRECTORY));
  }
  await application.listen(Number(process.env.PORT ?? 3001), '127.0.0.1');
  process.on('disconnect', () => process.exit());
  process.send?.({ origin: await application.getUrl() });
}

runDevServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
