// Both platforms report their props through `showPicker`.
export const showPicker = jest.fn(({value}) => {
  if (!(value instanceof Date)) {
    throw new TypeError('value must be a Date');
  }
  return null;
});

export const DateTimePickerAndroid = {
  open: showPicker,
  dismiss: jest.fn(async () => true),
};

export default props => showPicker(props);
