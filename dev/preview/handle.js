/** What tests, the bench and the browser's console see, as `footround`. */
export const handle = {
  runtime: null,
  navigation: null,
  // `{ url }` for each link and `{ message, title }` for each share sheet.
  opened: [],
  haptics: [],

  /** Opens a screen or a tab by its route's name. */
  go(name, params) {
    const { navigation } = handle;
    if (navigation.getRootState().routeNames.includes(name)) {
      navigation.navigate(name, params);
    } else {
      navigation.navigate('Tabs', { screen: name, params }, { pop: true });
    }
  },
};

window.footround = handle;
