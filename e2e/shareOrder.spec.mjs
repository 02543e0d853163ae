import {readFile} from 'node:fs/promises';
import {
  createDraftOrder,
  createRegisteredProduct,
} from '../backend/test/support/trading.js';
import {findText, pressButton, signIn} from './support/actions.mjs';
import {expect, test} from './support/fixtures.mjs';

const PNG_HEIGHT_OFFSET = 20;
const LINE_HEIGHT_PIXELS = 96;

test('the image of an order holds all of its 50 lines', async ({
  page,
  manager,
}) => {
  const product = await createRegisteredProduct(manager);
  const lines = Array(50).fill({
    productId: product.id,
    qty: 3,
    unitPriceFen: 1999,
  });
  const order = await createDraftOrder(manager, {lines});
  await signIn(page, manager, `orders/${order.id}`);
  await pressButton(page, 'Share order');

  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Share image');

  const download = await downloadPromise;
  const image = await readFile(await download.path());
  expect(image.readUInt32BE(PNG_HEIGHT_OFFSET)).toBeGreaterThan(
    50 * LINE_HEIGHT_PIXELS,
  );
});

test('the card keeps its light colours in dark mode', async ({
  page,
  manager,
}) => {
  const {id} = await createDraftOrder(manager);
  await page.emulateMedia({colorScheme: 'dark'});

  await signIn(page, manager, `orders/${id}/share`);

  await expect(findText(page, 'Binjiang Hospital')).toHaveCSS(
    'color',
    'rgb(31, 38, 55)',
  );
});
