export const launchImageLibrary = jest.fn();

export const launchCamera = jest.fn();
