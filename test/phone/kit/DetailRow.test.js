import {render, screen} from '@testing-library/react-native';
import {PixelRatio} from 'react-native';
import {DetailRow} from '~components';

test.each([
  [1, 'row'],
  [2, 'column'],
])('at font scale %d, label and value form a %s', (scale, flexDirection) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(scale);
  render(<DetailRow label="Total" value="₹11,20,600.00" />);
  expect(screen.root).toHaveStyle({flexDirection});
});
