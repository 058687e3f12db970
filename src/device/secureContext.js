export const lacksHttps = false;
