import { act, fireEvent, screen } from '@testing-library/react-native';
import { State, Swipeable } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

const ROW_WIDTH = 358;
const ACTION_WIDTH = 88;

/** Sends the layout and pan events of a swipe to the only row of the snapshot list. */
export function swipeRowLeft() {
  const row = screen.UNSAFE_getByType(Swipeable);
  // Swipeable measures the row, and a marker view at the left edge of its action.
  const layout = { x: ROW_WIDTH - ACTION_WIDTH, width: ROW_WIDTH };
  row
    .findAll(view => typeof view.type === 'string' && 'onLayout' in view.props)
    .forEach(view => fireEvent(view, 'layout', { nativeEvent: { layout } }));

  const [panView] = row.findAllByProps({ handlerType: 'PanGestureHandler' });
  const translationX = -ACTION_WIDTH;
  act(() =>
    fireGestureHandler(panView, [
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
}
