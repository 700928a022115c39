export const meds = {};
