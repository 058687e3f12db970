// Such a board has no tiers, ratings or genders.
export const isPlayersView = ({view}) => view === 'player' || view === 'picker';
