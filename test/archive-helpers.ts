export { exportBytes } from './export-and-restore';
export { listItems, listTemporaryPaths } from './library-state';
