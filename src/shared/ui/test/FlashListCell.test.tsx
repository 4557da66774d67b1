import {render, screen} from '@testing-library/react-native';
import {FlashListCell} from '../FlashListCell';

const renderCell = () => {
  const onLayout = jest.fn();
  render(<FlashListCell index={5} onLayout={onLayout} />);
  return {onLayout, emitLayout: screen.root.props.onLayout};
};

test('a mounted cell reports its layout', () => {
  const {onLayout, emitLayout} = renderCell();
  emitLayout();
  expect(onLayout).toHaveBeenCalledTimes(1);
});

test('a layout event that arrives after unmounting is ignored', () => {
  const {onLayout, emitLayout} = renderCell();
  screen.unmount();
  emitLayout();
  expect(onLayout).not.toHaveBeenCalled();
});

test('a layout event that arrives after recycling is ignored', () => {
  const {onLayout, emitLayout} = renderCell();
  screen.rerender(<FlashListCell index={0} onLayout={onLayout} />);
  emitLayout();
  expect(onLayout).not.toHaveBeenCalled();
});
