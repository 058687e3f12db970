export const isHostOf = club =>
  club.myRole === 'host' || club.myRole === 'owner';
