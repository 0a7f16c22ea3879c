export const backup = { failures: {} };
