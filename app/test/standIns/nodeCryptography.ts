export const nodeCryptography = {};
