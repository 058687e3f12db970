// What a new session needs besides its place and time.
export const SETTINGS = {
  sport: 'badminton',
  courtCount: 3,
  format: 'doubles',
  levelMin: 'beginner',
  levelMax: 'advanced',
  pickMode: 'pegboard',
  scoreMode: 'full',
  capacity: 20,
};
