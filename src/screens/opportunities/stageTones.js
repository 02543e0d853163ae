export const TONE_BY_STAGE = {
  lead: 'neutral',
  qualified: 'info',
  quoted: 'info',
  negotiating: 'info',
  won: 'success',
  lost: 'danger',
};
