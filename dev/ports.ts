export const SERVER_PORT = 4000;
export const METRO_PORT = 8081;
export const PREVIEW_PORT = 8082;
