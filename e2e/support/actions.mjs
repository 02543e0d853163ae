import {addDays, getCalendarDate} from '../../backend/src/rules/dates.js';
import {PASSWORD} from './api.mjs';

// Screens lower in the stack stay in the page, hidden; these match only what
// the user sees.

export function findText(page, text) {
  return page.getByText(text).filter({visible: true}).first();
}

export function findButton(page, name) {
  return page.getByRole('button', {name, exact: true}).last();
}

export function pressButton(page, name) {
  return findButton(page, name).click();
}

/** Presses the row, or other button, whose text contains `text`. */
export function pressRow(page, text) {
  return page.getByRole('button', {name: text}).last().click();
}

export function openTab(page, name) {
  return page.getByRole('tab', {name, exact: true}).last().click();
}

export function findField(page, label) {
  return page.getByLabel(label, {exact: true}).filter({visible: true}).last();
}

export async function fillFields(page, valueByLabel) {
  for (const [label, value] of Object.entries(valueByLabel)) {
    await findField(page, label).fill(value);
  }
}

/** Signs in through the form, then opens `path` if it is given. */
export async function signIn(page, {user}, path) {
  await page.goto('/app/');
  await fillFields(page, {'E-mail': user.email, Password: PASSWORD});
  await pressButton(page, 'Sign in');
  await page.getByRole('tab', {name: 'More'}).waitFor();
  if (path) {
    await page.goto(`/app/${path}`);
  }
}

export function getDateFromToday(dayCount) {
  return addDays(getCalendarDate(new Date(), 'Asia/Shanghai'), dayCount);
}
