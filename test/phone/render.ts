import { act, create } from 'react-test-renderer';

Object.assign(globalThis, {
  IS_REACT_ACT_ENVIRONMENT: true,
  IS_REACT_NATIVE_TEST_ENVIRONMENT: true,
});

export function render(element) {
  let view;
  act(() => {
    view = create(element);
  });
  return view;
}
