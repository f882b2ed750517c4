export * from './BlockingMessage';
