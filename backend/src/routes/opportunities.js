export const opportunityRoutes = [];
