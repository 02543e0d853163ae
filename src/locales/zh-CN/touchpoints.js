export const touchpoints = {};
