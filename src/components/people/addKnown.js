// Puts someone whom the board knows on tonight's list, and with `arrived` in the queue.
export const addKnown = (send, {id: attendanceId, name, status}, arrived) =>
  arrived && status !== 'absent'
    ? send('checkIn', {attendanceId})
    : send('addPlayer', {attendanceId, name, arrived});
