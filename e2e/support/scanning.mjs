import {findField} from './actions.mjs';

/** Enters `code` in the open scan sheet, as a keyboard-style scanner does. */
export async function scanCode(page, code) {
  const input = findField(page, 'UDI code');
  await input.fill(code);
  await input.press('Enter');
}
