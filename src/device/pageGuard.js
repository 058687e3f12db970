// Only a browser can be reloaded or closed with a question.
export function usePageGuard() {}
