// A material is [light, base, shade]; light falls from the top left.
export const INK = '#140C06';
export const FELT = '#17603F';
export const WHITE = ['#FFFFFF', '#F7F3E8', '#C3CBD3'];
export const WOOD = ['#F6D49A', '#DFA95E', '#A9702F'];
export const RED = ['#FF8F7D', '#EE4438', '#AE2429'];
export const BLUE = ['#9BD4FF', '#3D9BF5', '#1F62BD'];
export const ORANGE = ['#FFC878', '#FF8F24', '#C9590F'];
export const PINK = ['#FFB3D9', '#F2589F', '#B02E75'];
export const YELLOW = ['#FFF9B0', '#FFDD33', '#D39E10'];
export const LIME = ['#F4FFB0', '#CDEB3C', '#8DB31F'];
export const SLATE = ['#A9B3C4', '#566073', '#363D4C'];
