import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

/**
 * Tests send events with `fireEvent(screen.getByLabelText('Map'), 'viewportChange', viewport)`, and
 * read camera movements from `services.MapSurface.moveTo`.
 */
export function createFakeMapSurface() {
  const moveTo = jest.fn();

  function FakeMapSurface({ ref, label, markers = [], ...props }) {
    useImperativeHandle(ref, () => ({ moveTo }));
    return (
      <View aria-label={label} {...props}>
        {markers.map(({ id, content, onPress }) => (
          <Pressable key={id} accessible={false} onPress={onPress}>
            {content}
          </Pressable>
        ))}
      </View>
    );
  }

  return Object.assign(FakeMapSurface, { moveTo });
}
