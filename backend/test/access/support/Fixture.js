import {createColleague, createManager} from '../../support/accounts.js';

const areas = Object.values(
  import.meta.glob('../fixtures/*.js', {eager: true}),
);

function mergeExports(exportName) {
  const merged = {};
  for (const [key, value] of areas.flatMap(area =>
    Object.entries(area[exportName] ?? {}),
  )) {
    if (key in merged) {
      throw new Error(
        `two files in test/access/fixtures define ${exportName}['${key}']`,
      );
    }
    merged[key] = value;
  }
  return merged;
}

export const CUSTOMER_RECORD_FACTORIES = mergeExports(
  'customerRecordFactories',
);
export const FIELD_VALUES = mergeExports('fieldValues');
export const ROUTE_VALUES = mergeExports('routeValues');

const RECORD_FACTORIES = {
  ...mergeExports('recordFactories'),
  ...CUSTOMER_RECORD_FACTORIES,
};

/** Related records, each created on first use. `salesUser` owns the customer. */
class Fixture {
  recordByName = new Map();

  constructor({manager, salesUser}) {
    this.manager = manager;
    this.salesUser = salesUser;
    this.companyId = manager.user.companyId;
  }

  getRecord = recordName => {
    if (!RECORD_FACTORIES[recordName]) {
      throw new Error(
        `add recordFactories.${recordName} to a file in test/access/fixtures`,
      );
    }
    if (!this.recordByName.has(recordName)) {
      this.recordByName.set(recordName, RECORD_FACTORIES[recordName](this));
    }
    return this.recordByName.get(recordName);
  };

  /** A write gets new records in the same company, because it may change them. */
  getFixtureFor(route) {
    return route.method === 'get' ? this : new Fixture(this);
  }

  async createAllRecords() {
    for (const recordName of Object.keys(RECORD_FACTORIES)) {
      await this.getRecord(recordName);
    }
  }
}

/** A fixture with a new sales user, in the company of `existingManager` or a new one. */
export async function createFixture(existingManager) {
  const manager = existingManager ?? (await createManager());
  return new Fixture({
    manager,
    salesUser: await createColleague(manager, 'sales'),
  });
}
