// The script of the hidden web view in which phones decode PDFs and barcodes.
import type {
  DecoderMessage,
  DecoderRequest,
} from '@stopfolio/mobile/src/adapters/decoderPageProtocol';
import { decodeImageBarcodes } from '../adapters/documents/decodeImageBarcodes';
import { decodePdf } from '../adapters/documents/decodePdf';
import { readBarcodes } from '../adapters/documents/readBarcodes';
import { renderPdf } from '../adapters/documents/renderPdf';

declare const ReactNativeWebView: { postMessage(message: string): void };

const DECODERS = { decodePdf, renderPdf, decodeBarcodes: decodeImageBarcodes };

function sendMessage(message: DecoderMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

async function handleRequest({ method, base64 }: DecoderRequest): Promise<void> {
  try {
    const text = atob(base64);
    const bytes = new Uint8Array(text.length).map((_byte, index) => text.charCodeAt(index));
    sendMessage({ type: 'result', result: await DECODERS[method](bytes, readBarcodes) });
  } catch (error) {
    sendMessage({ type: 'error', message: String(error) });
  }
}

Object.assign(window, { handleRequest });
