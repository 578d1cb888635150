export const documentsSenders = {};
