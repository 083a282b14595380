export const upgrade = {};
