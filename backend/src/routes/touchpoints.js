export const touchpointRoutes = [];
