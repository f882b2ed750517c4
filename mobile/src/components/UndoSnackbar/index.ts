export * from './UndoSnackbar';
