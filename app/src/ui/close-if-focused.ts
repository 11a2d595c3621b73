/** Goes back unless the screen has been left meanwhile, when going back would close the screen beneath it. */
export function closeIfFocused(navigation: { isFocused: () => boolean; goBack: () => void }): void {
  if (navigation.isFocused()) {
    navigation.goBack();
  }
}
