// Over plain HTTP there is no offline start, wake lock or location.
export const lacksHttps = !window.isSecureContext;
