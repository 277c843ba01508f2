import { create, type TailwindFn } from 'twrnc';
import { COLORS_BY_SCHEME, type Colors, type ColorScheme } from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  tw: TailwindFn;
}

function createTheme(scheme: ColorScheme): Theme {
  const colors = COLORS_BY_SCHEME[scheme];
  const tw = create({
    theme: {
      colors: { ...colors, transparent: 'transparent' },
      extend: {
        borderRadius: {
          field: '12px',
          panel: '14px',
          card: '20px',
          sheet: '28px',
        },
        minHeight: { control: '54px', target: '44px' },
        minWidth: { target: '44px' },
        maxWidth: { content: '680px' },
      },
    },
  });
  return { scheme, colors, tw };
}

export const THEMES = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};
