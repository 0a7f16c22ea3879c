export const APP_PORT = 8081;
export const BACKEND_PORT = 8082;
