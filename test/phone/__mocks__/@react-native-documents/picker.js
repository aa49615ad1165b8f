export const errorCodes = {OPERATION_CANCELED: 'OPERATION_CANCELED'};

export const pick = jest.fn();
