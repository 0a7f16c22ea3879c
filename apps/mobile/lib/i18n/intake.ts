export const intake = { failures: {} };
