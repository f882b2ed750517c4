/** PDF.js and ZXing in one page. `metro.config.js` builds it from `frontend/src/decoder-page`. */
export const html: string;
