import {computed, makeObservable} from 'mobx';
import {createTouchpointsApi} from '../services/api/touchpointsApi';
import {groupBy} from '../utils/collections';
import {RecordStore} from './RecordStore';

export class TouchpointStore extends RecordStore {
  constructor(workspace) {
    super(workspace, {
      name: 'touchpoints',
      api: createTouchpointsApi(workspace.client),
      readPermission: 'pipeline.read',
      hasCacheWindow: true,
    });
    makeObservable(this, {touchpointsByCustomerId: computed});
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
}
