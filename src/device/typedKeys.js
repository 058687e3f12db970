// A phone's keypads are tapped; only a browser may have a keyboard beside it.
export function useTypedKeys() {}
