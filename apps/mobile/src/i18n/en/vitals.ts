export const vitals = {};
