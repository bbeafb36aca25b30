import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Prompts, ask } from './Prompts';

jest.mock('./useReducedMotion', () => ({ useReducedMotion: () => true }));
jest.mock('./Icon', () => ({ Icon: () => null }));
jest.useFakeTimers();

test('on iOS a question has left the screen for some frames before its answer can close the dialog under it', async () => {
  const onAnswer = jest.fn();
  render(<Prompts />);
  act(() => void ask({ title: 'Discard your changes?', confirm: 'Discard' }).then(onAnswer));
  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(screen.queryByText('Discard your changes?')).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(50));
  expect(onAnswer).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  await act(() => jest.advanceTimersByTimeAsync(200));
  expect(onAnswer.mock.calls).toEqual([[true]]);
});
