import {Sender} from 'ws';

const TEXT_FRAME = {fin: true, opcode: 1, mask: false};
const SOCKET_IO_EVENT = '2';
const ENGINE_IO_MESSAGE = '4';

// Socket.IO's own broadcast searches the value for binary data, and writes each
// WebSocket frame in two parts. This sends the same bytes for less work.
export function broadcast(sockets, event, value) {
  const packet = SOCKET_IO_EVENT + JSON.stringify([event, value]);
  const frame = Sender.frame(
    Buffer.from(ENGINE_IO_MESSAGE + packet),
    TEXT_FRAME,
  );
  const options = {wsPreEncodedFrame: [Buffer.concat(frame)]};
  for (const socket of sockets) {
    if (socket.connected) {
      socket.conn.write(packet, options);
    }
  }
}
