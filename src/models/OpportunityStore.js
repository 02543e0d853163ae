import {computed, makeObservable} from 'mobx';
import {createOpportunitiesApi} from '../services/api/opportunitiesApi';
import {groupBy, sumBy} from '../utils/collections';
import {buildBoardColumns, isOpenStage} from '../utils/opportunities';
import {RecordStore} from './RecordStore';

export const EMPTY_OPPORTUNITY = {
  title: '',
  amountFen: 0,
  stage: 'lead',
  lostReason: null,
  expectedClose: null,
};

export class OpportunityStore extends RecordStore {
  constructor(workspace) {
    super(workspace, {
      name: 'opportunities',
      api: createOpportunitiesApi(workspace.client),
      readPermission: 'pipeline.read',
      hasCacheWindow: true,
    });
    makeObservable(this, {
      opportunitiesByCustomerId: computed,
      boardColumns: computed,
    });
  }

  completeUnsentRecord(record) {
    const customer = this.workspace.customers.getById(record.customerId);
    return {
      ...EMPTY_OPPORTUNITY,
      ownerId: customer?.ownerId ?? null,
      closedOn: null,
      ...record,
    };
  }

  get opportunitiesByCustomerId() {
    return groupBy(this.records, opportunity => opportunity.customerId);
  }

  getCustomerOpportunities(customerId) {
    return this.opportunitiesByCustomerId.get(customerId) ?? [];
  }

  getOpenAmountFen(customerId) {
    return sumBy(
      this.getCustomerOpportunities(customerId).filter(({stage}) =>
        isOpenStage(stage),
      ),
      ({amountFen}) => amountFen,
    );
  }

  get boardColumns() {
    return buildBoardColumns(this.records, this.workspace.today);
  }
}
