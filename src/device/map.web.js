export const canShowMap = false;
export const MapView = null;
export const Marker = null;
