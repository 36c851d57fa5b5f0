export const playerCode = {};
