const SERVER_URL = /^https?:\/\/[\w.-]+(:\d{1,5})?(\/[\w./-]*)?$/i;

/** Returns the URL for a typed address, HTTPS by default, or null if it is invalid. */
export function parseServerUrl(text) {
  const address = text.normalize('NFKC').trim().replace(/\/+$/, '');
  const url = address.includes('://') ? address : `https://${address}`;
  return SERVER_URL.test(url) ? url : null;
}
