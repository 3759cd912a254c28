import type { ReactNode, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

export const PREFERRED_FOCUS_ATTRIBUTE = 'data-preferred-focus';

interface ForwardRefComponent {
  render(props: ViewProps & { dataSet?: object }, ref: Ref<View>): ReactNode;
}

/**
 * react-native-web drops two props that move Android's focus. This exposes `hasTVPreferredFocus`
 * as an attribute, and makes an `accessible` view focusable.
 */
export function addAndroidFocusProps(): void {
  const component = View as unknown as ForwardRefComponent;
  const renderView = component.render.bind(component);
  component.render = (props, ref) =>
    renderView(
      {
        ...(props.accessible && { tabIndex: 0 }),
        ...(props.hasTVPreferredFocus && { dataSet: { preferredFocus: true } }),
        ...props,
      },
      ref,
    );
}
