// Calls back with each key that another copy of the app writes. A phone runs
// only one copy.
export const onStorageChange = () => () => {};
