export const TRANSFER_STATUS = {
  completed: 'completed',
  cancelled: 'cancelled',
  failed: 'failed',
};
