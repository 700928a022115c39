export const egfr = {};
