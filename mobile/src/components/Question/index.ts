export * from './useDiscardQuestion';
export * from './useQuestion';
