export const browserMap = {};
