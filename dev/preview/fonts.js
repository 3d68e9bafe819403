import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

const appFonts = import.meta.glob('../../assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
});

async function load(family, url) {
  document.fonts.add(await new FontFace(family, `url("${url}")`).load());
}

/** Loads every font at once, since the signal may be gone by its first use. */
export const loadFonts = () =>
  Promise.all([
    load('MaterialDesignIcons', iconFont),
    ...Object.entries(appFonts).map(([path, url]) =>
      load(path.match(/([^/]+)\.ttf$/)[1], url),
    ),
  ]);
