export const wellbeing = {};
