import isEqual from 'lodash/isEqual';
import { memo, type FunctionComponent } from 'react';
import { shallowEqual } from 'react-redux';

type Props = { options?: unknown };

function arePropsEqual(
  { options: previousOptions, ...previousProps }: Props,
  { options, ...props }: Props,
): boolean {
  return shallowEqual(previousProps, props) && isEqual(previousOptions, options);
}

/**
 * Skips the renders of a parent that watches other fields; `Field` subscribes to its own value.
 * `options` is compared by content. Unlike `memo`, this keeps the type parameters of `Field`.
 */
export function memoizeField<Component extends FunctionComponent<never>>(
  Field: Component,
): Component {
  return memo(Field as unknown as FunctionComponent<Props>, arePropsEqual) as unknown as Component;
}
