export const launchImageLibrary = jest.fn();
