export const fax = {};
