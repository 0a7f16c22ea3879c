export const documentView = {};
