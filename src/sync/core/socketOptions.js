// For socket.io-client. Each board has a socket of its own, because an op
// applies to the board that its socket has joined.
export const socketOptions = auth => ({
  auth: give => give(auth),
  forceNew: true,
  transports: ['websocket', 'polling'],
  tryAllTransports: true,
  timeout: 8000,
  reconnectionDelay: 500,
  reconnectionDelayMax: 3000,
});
