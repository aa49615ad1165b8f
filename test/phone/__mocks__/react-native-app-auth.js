export const authorize = jest.fn();
