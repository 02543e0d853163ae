import {createFieldError} from '../errors/ApiError.js';
import {OPEN_OPPORTUNITY_STAGES} from './enums.js';

/**
 * The `stage`, `lostReason` and `closedOn` of `opportunity` after `changes`.
 * `opportunity` is empty for a new one.
 */
export function resolveStageFields(opportunity, changes, today) {
  const {stage = 'lead', lostReason} = {...opportunity, ...changes};
  if (stage === 'lost' && !lostReason) {
    throw createFieldError(
      'lostReason',
      'required',
      'lostReason is required when stage is lost',
    );
  }
  if (OPEN_OPPORTUNITY_STAGES.includes(stage)) {
    return {stage, lostReason: null, closedOn: null};
  }
  return {
    stage,
    lostReason: stage === 'lost' ? lostReason : null,
    closedOn: stage === opportunity.stage ? opportunity.closedOn : today,
  };
}

export function isReopened(opportunity, {stage}) {
  return (
    !OPEN_OPPORTUNITY_STAGES.includes(opportunity.stage) &&
    OPEN_OPPORTUNITY_STAGES.includes(stage)
  );
}
