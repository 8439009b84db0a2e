export const computer = {};
