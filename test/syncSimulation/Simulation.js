import fc from 'fast-check';
import {isRefusal} from '../../src/services/api/ApiError';
import {sortBy} from '../../src/utils/collections';
import {FAULTS, SimulatedDevice, STORE_NAMES} from './SimulatedDevice';

export const ROLES = ['manager', 'sales', 'sales'];
const MAX_SETTLE_ROUNDS = 5;
const TEXT_FIELDS_BY_STORE = {
  customers: ['name', 'address'],
  contacts: ['name', 'note'],
  touchpoints: ['notes'],
};
const WEIGHT_BY_STEP = {
  createRecord: 5,
  editRecord: 8,
  resolveFailure: 2,
  scheduleFaults: 4,
  toggleConnection: 3,
  restartApp: 2,
  reassignCustomer: 2,
  syncDevice: 1,
};

export const stepsArbitrary = fc.array(
  fc.record({
    name: fc.oneof(
      ...Object.entries(WEIGHT_BY_STEP).map(([name, weight]) => ({
        arbitrary: fc.constant(name),
        weight,
      })),
    ),
    deviceIndex: fc.nat(ROLES.length - 1),
    storeName: fc.constantFrom(...STORE_NAMES),
    recordIndex: fc.nat(99),
    optionIndex: fc.nat(99),
    faults: fc.array(fc.constantFrom(null, ...FAULTS), {
      minLength: 1,
      maxLength: 4,
    }),
  }),
  {minLength: 25, maxLength: 40},
);

function pickItem(items, index) {
  return items[index % items.length];
}

/** Three devices of one company. Every save writes a text that no other save writes. */
export class Simulation {
  textCount = 0;
  /** The texts that the app reported as saved, and that their author has not withdrawn. */
  acceptedTexts = new Set();

  constructor(serverUrl, sessions) {
    this.devices = sessions.map(
      session => new SimulatedDevice(serverUrl, session),
    );
    [this.manager, ...this.reps] = this.devices;
  }

  createText() {
    this.textCount += 1;
    return `text ${this.textCount}`;
  }

  async addInitialRecords() {
    for (const rep of this.reps) {
      for (const storeName of STORE_NAMES) {
        await this.createRecord(rep, {storeName, recordIndex: 0});
      }
    }
    await this.manager.sync.syncNow();
  }

  pickRecord(device, storeName, recordIndex) {
    const {records} = device.workspace[storeName];
    return pickItem(
      sortBy(records, record => record.createdAt),
      recordIndex,
    );
  }

  /** Resolves to false if the user saw a refusal, or the app ended before it answered. */
  async attemptSave({sync}, save) {
    try {
      await save();
      return true;
    } catch (error) {
      if (isRefusal(error) || sync.isStopped) {
        return false;
      }
      throw error;
    }
  }

  async createRecord(device, {storeName, recordIndex}) {
    const customerId = this.pickRecord(device, 'customers', recordIndex)?.id;
    if (!customerId && storeName !== 'customers') {
      return;
    }
    const text = this.createText();
    const fields = {
      customers: {name: text, type: 'hospital'},
      contacts: {name: text, customerId},
      touchpoints: {notes: text, type: 'visit', customerId},
    }[storeName];
    if (
      await this.attemptSave(device, () =>
        device.workspace[storeName].createRecord(fields),
      )
    ) {
      this.acceptedTexts.add(text);
    }
  }

  async editRecord(device, {storeName, recordIndex, optionIndex}) {
    const record = this.pickRecord(device, storeName, recordIndex);
    if (!record) {
      return;
    }
    const {queue} = device.sync;
    const field = pickItem(TEXT_FIELDS_BY_STORE[storeName], optionIndex);
    const text = this.createText();
    // Typing over one's own unsent text withdraws it.
    this.acceptedTexts.delete(queue.getChange(record.id)?.fields[field]);
    if (
      await this.attemptSave(device, () =>
        device.workspace[storeName].updateRecord(record, {[field]: text}),
      )
    ) {
      this.acceptedTexts.add(text);
    }
  }

  async resolveFailure(device, {recordIndex, optionIndex}) {
    const {sync} = device;
    const change = pickItem(sync.queue.failedChanges, recordIndex);
    if (!change) {
      return;
    }
    if (pickItem(['discard', 'resend', 'resend'], optionIndex) === 'discard') {
      [change, ...sync.queue.getDependantChanges(change.recordId)]
        .flatMap(({fields}) => Object.values(fields))
        .forEach(text => this.acceptedTexts.delete(text));
      await this.attemptSave(device, () => sync.discardChange(change));
    } else if (change.status === 'conflict') {
      const {version} = change.error.details.current;
      await this.attemptSave(device, () => sync.reapplyChange(change, version));
    } else if (change.status === 'refused') {
      await this.attemptSave(device, () => sync.retryChange(change));
    }
  }

  scheduleFaults(device, {optionIndex, faults}) {
    const kind = pickItem(['read', 'write', 'write'], optionIndex);
    device.faultsByKind[kind].push(...faults);
  }

  toggleConnection(device) {
    device.setOnline(!device.isOnline);
  }

  restartApp(device) {
    device.restartApp();
  }

  syncDevice(device) {
    return device.sync.syncNow();
  }

  async reassignCustomer(device, {recordIndex, optionIndex}) {
    const client = this.manager.reliableClient;
    const {items} = await client.get('/customers', {sort: 'newest'});
    await client.post('/customers/reassign', {
      opId: this.createText(),
      customerIds: [pickItem(items, recordIndex).id],
      ownerId: pickItem(this.reps, optionIndex).user.id,
    });
  }

  /** The syncs that a step starts continue during the next steps. */
  async runSteps(steps) {
    for (const step of steps) {
      const device = this.devices[step.deviceIndex];
      await device.sync.restoreState();
      await this[step.name](device, step);
    }
  }

  /** Ends the faults, and syncs until no device has a write left to send. */
  async settleDevices() {
    for (const device of this.devices) {
      device.faultsByKind = {read: [], write: []};
      device.setOnline(true);
    }
    for (let round = 0; round < MAX_SETTLE_ROUNDS; round += 1) {
      const isLastRound =
        round > 0 &&
        this.devices
          .flatMap(device => device.sync.queue.changes)
          .every(({status}) => !['waiting', 'stalled'].includes(status));
      await Promise.all(this.devices.map(device => device.finishRequests()));
      if (isLastRound) {
        return;
      }
    }
    throw new Error(`writes remain unsent after ${MAX_SETTLE_ROUNDS} rounds`);
  }

  async stopDevices() {
    this.devices.forEach(device => device.terminateApp());
    await Promise.all(this.devices.map(device => device.finishRequests()));
  }
}
