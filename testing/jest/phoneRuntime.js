// Import it first. It makes Jest's globals those of a phone: sockets, and
// none of what Hermes lacks.
import WebSocket from 'ws';

global.WebSocket = WebSocket;

delete global.structuredClone;
delete global.TextDecoder;
delete Array.prototype.toSorted;
delete Object.groupBy;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
