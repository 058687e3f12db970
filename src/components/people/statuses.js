// Of a `statusOf` value: whether that person is in the hall.
export const isHere = status => ['waiting', 'playing', 'away'].includes(status);
