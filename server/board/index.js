export function createBoards() {
  return {};
}

export function boardRoutes() {}
