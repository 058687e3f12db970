export function finderRoutes() {}
