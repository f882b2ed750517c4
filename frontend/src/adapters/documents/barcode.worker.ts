import { expose } from 'comlink';
import { readBarcodes } from './readBarcodes';

expose(readBarcodes);
