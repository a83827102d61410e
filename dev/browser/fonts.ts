import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';

const files = import.meta.glob<string>('../../src/assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** All at the start, as on a phone, so that none is missing once offline. */
export function loadFonts(): Promise<unknown> {
  const faces = Object.entries({
    ...files,
    'MaterialDesignIcons.ttf': iconFont,
  }).map(
    ([file, url]) =>
      new FontFace(file.replace(/^.*\/|\.ttf$/g, ''), `url("${url}")`),
  );
  faces.forEach(face => document.fonts.add(face));
  return Promise.allSettled(faces.map(face => face.load()));
}
