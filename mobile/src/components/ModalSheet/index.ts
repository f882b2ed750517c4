export * from './ModalSheet';
export * from './runAfterSheetCloses';
