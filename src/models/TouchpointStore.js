import {subDays} from 'date-fns/subDays';
import {computed, makeObservable} from 'mobx';
import {createTouchpointsApi} from '../services/api/touchpointsApi';
import {groupBy, sortBy} from '../utils/collections';
import {
  ATTENTION_DAYS,
  getFollowUpPeriod,
  needsAttention,
} from '../utils/followUps';
import {RecordStore} from './RecordStore';

export class TouchpointStore extends RecordStore {
  constructor(workspace) {
    super(workspace, {
      name: 'touchpoints',
      api: createTouchpointsApi(workspace.client),
      readPermission: 'pipeline.read',
      hasCacheWindow: true,
    });
    makeObservable(this, {
      touchpointsByCustomerId: computed,
      latestTouchpointByCustomerId: computed,
      customersByFollowUpView: computed,
    });
  }

  completeUnsentRecord(record) {
    return {
      userId: this.workspace.user.id,
      at: record.createdAt,
      notes: '',
      lat: null,
      lng: null,
      nextFollowUp: null,
      ...record,
    };
  }

  get touchpointsByCustomerId() {
    return groupBy(this.records, touchpoint => touchpoint.customerId);
  }

  getCustomerTouchpoints(customerId) {
    return this.touchpointsByCustomerId.get(customerId) ?? [];
  }

  get latestTouchpointByCustomerId() {
    const oldestFirst = sortBy(
      this.records,
      ({at, createdAt}) => at + createdAt,
    );
    return new Map(
      oldestFirst.map(touchpoint => [touchpoint.customerId, touchpoint]),
    );
  }

  /**
   * Includes queued touchpoints. Of one outside the cache window, only `at`,
   * `type` and `nextFollowUp` are known. Null if the customer has none.
   */
  getLatestTouchpoint({
    id,
    lastTouchpointAt: at,
    lastTouchpointType: type,
    nextFollowUp,
  }) {
    const cachedTouchpoint = this.latestTouchpointByCustomerId.get(id);
    if (cachedTouchpoint && (!at || cachedTouchpoint.at >= at)) {
      return cachedTouchpoint;
    }
    return at ? {at, type, nextFollowUp} : null;
  }

  /** The customer's follow-up date if it is after today, otherwise null. */
  getUpcomingFollowUp(customer) {
    const nextFollowUp = this.getLatestTouchpoint(customer)?.nextFollowUp;
    return nextFollowUp && nextFollowUp > this.workspace.today
      ? nextFollowUp
      : null;
  }

  /** The customers of each follow-up view, from the earliest date. */
  get customersByFollowUpView() {
    const {customers, now, today} = this.workspace;
    const getFollowUp = customer =>
      this.getLatestTouchpoint(customer)?.nextFollowUp;
    const customersByPeriod = groupBy(
      sortBy(customers.activeRecords.filter(getFollowUp), getFollowUp),
      customer => getFollowUpPeriod(getFollowUp(customer), today),
    );
    const cutoffTime = subDays(now, ATTENTION_DAYS).toISOString();
    return {
      overdue: customersByPeriod.get('overdue') ?? [],
      today: customersByPeriod.get('today') ?? [],
      week: customersByPeriod.get('week') ?? [],
      attention: customers.activeRecords.filter(customer =>
        needsAttention(
          customer,
          this.getLatestTouchpoint(customer),
          cutoffTime,
        ),
      ),
    };
  }

  getRepActivityQuery() {
    return {key: 'repActivity', fetch: () => this.api.getRepActivity()};
  }
}
