export { recordCounts } from './counts';
export { availableQty, lockStock, move as moveStock } from './ledger';
export { endReservations, gatherStock, planReservation, releaseUnits, reserveStock } from './reservations';
