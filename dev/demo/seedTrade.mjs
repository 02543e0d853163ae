import {sumBy} from '../../backend/src/rules/collections.js';
import {isExpired} from '../../backend/src/rules/dates.js';
import {
  approveOrder,
  draftPurchase,
  draftSale,
  getUsualQty,
  payOrder,
  receiveOrder,
  shipOrder,
  submitOrder,
} from './orderSteps.mjs';

const FIRST_DAY = -182;
const RESTOCK_INTERVAL_DAYS = 40;
const EXPIRED_CUSTOMER_NAME = '宁波永安医疗器械贸易有限公司';

const SPECIALTIES_BY_CUSTOMER_TYPE = {
  hospital: [
    'Orthopaedics',
    'Orthopaedics',
    'Cardiology',
    'General surgery',
    'Nursing',
    'Anaesthesia and critical care',
  ],
  distributor: ['Orthopaedics', 'General surgery', 'Laboratory medicine'],
  pharmacy: ['Pharmacy', 'Laboratory medicine'],
  clinic: ['Dentistry', 'Nursing'],
  other: ['Nursing'],
};

/** Up to four products of one specialty that the customer buys and that are in stock. */
async function chooseProducts(demo, customer, day) {
  const specialty = demo.random.getItem(
    SPECIALTIES_BY_CUSTOMER_TYPE[customer.type],
  );
  const {items} = await demo.warehouse.read('/products', {specialty});
  const stockedProducts = items.filter(product => {
    const saleableQty = sumBy(product.saleableByExpiry, ({expiresOn, qty}) =>
      isExpired(expiresOn, demo.getDate(day)) ? 0 : qty,
    );
    return saleableQty - product.claimedQty >= getUsualQty(product);
  });
  stockedProducts.sort((first, second) => first.sku.localeCompare(second.sku));
  return demo.random.getItems(
    stockedProducts,
    Math.min(stockedProducts.length, 4),
  );
}

async function draftRandomSale(demo, buyers, day) {
  const customer = demo.random.getItem(buyers);
  const products = await chooseProducts(demo, customer, day);
  return products.length > 0
    ? draftSale(demo, customer, products)
    : draftRandomSale(demo, buyers, day);
}

async function restockProducts(demo, day) {
  const {items} = await demo.warehouse.read('/products');
  const lowProductIds = items
    .filter(product => product.qtyOnHand < getUsualQty(product) * 2)
    .map(({id}) => id);
  const orders = [];
  for (const supplier of demo.suppliers) {
    const products = demo.products.filter(
      ({id}) => supplier.productIds.includes(id) && lowProductIds.includes(id),
    );
    if (products.length > 0) {
      const order = await approveOrder(
        demo,
        await draftPurchase(demo, supplier, products),
      );
      orders.push(await receiveOrder(demo, order, day));
    }
  }
  return orders;
}

async function seedPastTrade(demo, buyers) {
  const plannedPayments = [];
  for (let day = FIRST_DAY; day < 0; day += 1) {
    demo.setDay(day);
    const orders =
      (day - FIRST_DAY) % RESTOCK_INTERVAL_DAYS === 0
        ? await restockProducts(demo, day)
        : [];
    // The chance of a sale grows from about 40% to 100% a day.
    if (demo.random.getInteger(-300, 0) <= day) {
      orders.push(
        await shipOrder(
          demo,
          await approveOrder(demo, await draftRandomSale(demo, buyers, day)),
        ),
      );
    }
    for (const order of orders) {
      const isLate =
        order.kind === 'sales' && demo.random.getInteger(1, 8) === 1;
      plannedPayments.push({
        order,
        day: day + (isLate ? 175 : demo.random.getInteger(10, 32)),
      });
    }
    for (const {order} of plannedPayments.filter(
      payment => payment.day === day,
    )) {
      await payOrder(demo, order);
    }
  }
}

async function seedOpenSales(demo, buyers) {
  const createDraft = () => draftRandomSale(demo, buyers, 0);

  const cancelledOrder = await submitOrder(demo, await createDraft());
  await demo.manager.create(`/orders/${cancelledOrder.id}/cancel`, {
    reason: '客户调整采购计划，下月重新下单',
  });
  const partlyShippedOrder = await shipOrder(
    demo,
    await approveOrder(demo, await createDraft()),
    1,
  );
  await payOrder(demo, partlyShippedOrder, partlyShippedOrder.fulfilledFen);
  await approveOrder(demo, await createDraft());
  await approveOrder(demo, await createDraft());
  for (let count = 0; count < 3; count += 1) {
    await submitOrder(demo, await createDraft());
  }
  await createDraft();
  const expiredCustomer = demo.customers.find(
    ({name}) => name === EXPIRED_CUSTOMER_NAME,
  );
  await draftSale(demo, expiredCustomer, demo.products.slice(0, 3));
}

async function seedOpenPurchases(demo) {
  const [firstSupplier, secondSupplier, thirdSupplier] = demo.suppliers;
  const createDraft = supplier =>
    draftPurchase(
      demo,
      supplier,
      demo.products
        .filter(({id}) => supplier.productIds.includes(id))
        .slice(0, 3),
    );

  await approveOrder(demo, await createDraft(firstSupplier));
  await submitOrder(demo, await createDraft(secondSupplier));
  await createDraft(thirdSupplier);
}

/** Six months of finished orders, and today's orders in every state. */
export async function seedTrade(demo) {
  // Every seventh customer stays a prospect.
  const buyers = demo.customers.filter(
    (customer, index) =>
      index % 7 !== 2 && customer.name !== EXPIRED_CUSTOMER_NAME,
  );
  await seedPastTrade(demo, buyers);
  demo.setDay(0);
  await seedOpenSales(demo, buyers);
  await seedOpenPurchases(demo);
}
