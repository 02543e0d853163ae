export const ticketScreens = [];
