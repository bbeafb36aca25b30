import { render, screen } from '@testing-library/react-native';
import { ChosenMark } from './ChosenMark';

jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');

test.each([
  [{ chosen: true }, 'checkmark-circle'],
  [{ chosen: false }, 'ellipse-outline'],
  [{ chosen: true, multiple: true }, 'checkbox'],
  [{ chosen: false, multiple: true }, 'square-outline'],
])('%o has a shape of its own, so that colour never stands alone', (props, shape) => {
  render(<ChosenMark {...props} />);
  expect(screen.UNSAFE_getByType('Ionicons').props.name).toBe(shape);
});
