export { readAllBranches, readBranches, saveBranch } from './branches';
export { registerStore } from './routes';
export { changeSettings, readSettings } from './settings';
