export const DELETION_REQUEST_REFUSALS = {
  deletion_pending: {
    status: 409,
    message:
      'This person’s data is waiting to be deleted. Withdraw that request first.',
  },
  member_erased: {
    status: 409,
    message: 'This person’s data has been deleted, and cannot be brought back.',
  },
};
