export const WORKER_REFUSALS = {
  too_large_to_process: {
    status: 413,
    message: 'This is too large for the server. Split it into smaller parts.',
  },
  server_busy: {
    status: 503,
    message: 'The server is busy with other large jobs. Try again in a minute.',
  },
  processing_timed_out: {
    status: 503,
    message: 'This took too long. Try again, or split it into smaller parts.',
  },
};
