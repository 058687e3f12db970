import {only, without} from '../board/plain.js';

export function isPersonsAction({type, payload}) {
  return type === 'startGame'
    ? !payload.auto
    : type !== 'setPick' && type !== 'closeCard';
}

// The server's own context op holds the code too, and a whole roster.
const NEVER_STORED = [
  'code',
  'position',
  'checkInCode',
  'members',
  'keepApart',
];

export const storableOp = op => ({
  ...op,
  payload: without(op.payload ?? {}, NEVER_STORED),
});

export function anonymiseOp(op, attendanceId) {
  const {payload} = op;
  return payload?.attendanceId === attendanceId
    ? {
        ...op,
        payload: only(payload, [
          'attendanceId',
          'partnerId',
          'beforeId',
          'arrived',
        ]),
      }
    : op;
}
