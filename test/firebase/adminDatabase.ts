import './adminEnvironment';

export { database, getRelayedItems } from '../../functions/src/database';
export { deleteExpiredData } from '../../functions/src/expiredData';
