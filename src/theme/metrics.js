export const spacing = { page: 16, gap: 14 };
export const radius = { control: 12, card: 16, sheet: 24, pill: 999 };
export const size = { row: 56, button: 52, touchTarget: 48, contentWidth: 600 };

export const typography = {
  headline: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  caption: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
};

export const shadow = {
  card: '0 1px 3px rgba(13, 21, 26, 0.05)',
  floating: '0 6px 18px rgba(13, 21, 26, 0.22)',
};

/** Keeps content readable in landscape and on tablets. */
export const contentColumn = {
  width: '100%',
  maxWidth: size.contentWidth,
  alignSelf: 'center',
};
