export * from './SnackbarArea';
export * from './UndoSnackbar';
