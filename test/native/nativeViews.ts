/** Queries for native views that have no accessibility role in the JavaScript tree. */
import { screen } from '@testing-library/react-native';

export function queryNativeViews(viewName: string) {
  return screen.UNSAFE_root.findAll(({ type }) => type === viewName);
}

/** Returns the last view named `viewName`, which is the topmost one. */
export function getNativeView(viewName: string) {
  const view = queryNativeViews(viewName).at(-1);
  if (!view) throw new Error(`No native view named ${viewName} is rendered`);
  return view;
}

export function queryOpenModal() {
  return queryNativeViews('Modal').at(-1);
}
