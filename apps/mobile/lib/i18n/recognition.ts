export const recognition = { failures: {} };
