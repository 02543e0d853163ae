export const opportunityScreens = [];
