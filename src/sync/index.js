export {shallow as shallowEqual} from 'zustand/shallow';
export {sendOnce} from './clients';
export {boardNow} from './clock';
export * from './hooks';
export {default as LiveBoardProvider} from './LiveBoardProvider';
export {pendingCount} from './pendingCount';
export {default as SyncRoot} from './SyncRoot';
