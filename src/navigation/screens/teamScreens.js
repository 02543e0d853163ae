export const teamScreens = [];
