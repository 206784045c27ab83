/** Props that let the space bar toggle a checkbox. A phone's own keyboard handling does so. */
export function spaceKey(_onPress: () => void): object {
  return {};
}
