export const nowcast = {};
