export { default } from '../../receipts/page/vite.config.mts';
