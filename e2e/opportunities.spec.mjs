import {createLicensedCustomer} from '../backend/test/support/trading.js';
import {fillFields, findText, pressButton, signIn} from './support/actions.mjs';
import {expect, test} from './support/fixtures.mjs';

const TITLE = 'Trauma plates';

async function openBoard(page, manager) {
  const customer = await createLicensedCustomer(manager);
  const opportunity = await manager.create('/opportunities', {
    customerId: customer.id,
    title: TITLE,
    amountFen: 18_000_000,
  });
  await signIn(page, manager, 'opportunities');
  // The cards move up when the first download ends.
  await findText(page, TITLE).waitFor();
  await expect(findText(page, 'Downloading your data')).toBeHidden();
  return opportunity;
}

function findGroup(page, name) {
  return page.getByRole('group', {name, exact: true});
}

async function getCenter(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** The second element with the title is the copy that follows the pointer. */
function waitForDragStart(page) {
  return expect(page.getByText(TITLE)).toHaveCount(2);
}

async function dragCard(page, targetName) {
  await page.getByRole('button', {name: TITLE}).hover();
  await page.mouse.down();
  await waitForDragStart(page);
  const {x, y} = await getCenter(findGroup(page, targetName));
  await page.mouse.move(x, y, {steps: 6});
  await page.mouse.up();
}

async function getStage(manager, {id}) {
  return (await manager.read(`/opportunities/${id}`)).stage;
}

test('a drag to the drop bar moves the card', async ({page, manager}) => {
  const opportunity = await openBoard(page, manager);

  await dragCard(page, 'Drop on Negotiating');

  await expect(findGroup(page, 'Negotiating')).toContainText(TITLE);
  await expect.poll(() => getStage(manager, opportunity)).toBe('negotiating');
});

test('a drag to a column moves the card in the wide layout', async ({
  page,
  manager,
}) => {
  await openBoard(page, manager);
  await page.setViewportSize({width: 1360, height: 800});
  await expect(findGroup(page, 'Lost')).toBeInViewport();

  await dragCard(page, 'Quoted');

  await expect(findGroup(page, 'Quoted')).toContainText(TITLE);
});

test('Lost saves the reason that it asks for', async ({page, manager}) => {
  const {id} = await openBoard(page, manager);

  await dragCard(page, 'Drop on Lost');
  await fillFields(page, {Reason: 'No budget'});
  await pressButton(page, 'Mark as lost');

  await expect(findText(page, 'Moved to Lost')).toBeVisible();
  expect(await manager.read(`/opportunities/${id}`)).toMatchObject({
    stage: 'lost',
    lostReason: 'No budget',
  });
});

test('cancelling Lost puts the card back', async ({page, manager}) => {
  const opportunity = await openBoard(page, manager);

  await dragCard(page, 'Drop on Lost');
  await pressButton(page, 'Close');

  await expect(findGroup(page, 'Lead')).toContainText(TITLE);
  expect(await getStage(manager, opportunity)).toBe('lead');
});

test('Won offers a sales order linked to the opportunity', async ({
  page,
  manager,
}) => {
  const {id, customerId} = await openBoard(page, manager);

  await dragCard(page, 'Drop on Won');
  await pressButton(page, 'Create order');
  await pressButton(page, 'Save draft');

  await expect
    .poll(async () => (await manager.read('/orders')).items)
    .toMatchObject([
      {kind: 'sales', counterpartyId: customerId, opportunityId: id},
    ]);
});
