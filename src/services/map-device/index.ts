export const deviceMap = {};
