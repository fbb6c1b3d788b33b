import type { Schemas } from '../api/types';

// These mirror the server's rules only to decide which buttons to show.

type User = Pick<Schemas['Profile'], 'id' | 'role'>;

/** A manager's own request needs another manager or an owner; owners decide their own. */
export function canDecideFor(user: User, ...requesterIds: (string | undefined)[]) {
  return user.role === 'owner' || (user.role === 'manager' && !requesterIds.includes(user.id));
}

export function canDecideTransfer(user: User, transfer: Schemas['ShiftTransfer']) {
  return transfer.status === 'pending' && canDecideFor(user, transfer.fromUserId, transfer.toUserId);
}

export function canWithdrawTransfer(user: User, transfer: Schemas['ShiftTransfer']) {
  const isActive = transfer.status === 'offered' || transfer.status === 'pending';
  return isActive && [transfer.fromUserId, transfer.toUserId].includes(user.id);
}
