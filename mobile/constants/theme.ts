/**
 * The app's colours. Tailwind turns each into a CSS variable and a class name; import them only
 * for a prop that takes no class. Text is 4.5:1 or better from typography-500 and from any 600 up.
 */
export const COLORS = {
  primary: {
    50: '#E9F8F4',
    100: '#C5F5E8',
    200: '#99EBD8',
    300: '#5EDBC4',
    500: '#0C856E',
    600: '#0A7662',
    700: '#0B6151',
    800: '#12554A',
    900: '#0F423B',
  },
  typography: {
    0: '#FFFFFF',
    400: '#737373',
    500: '#666666',
    600: '#5C5C5C',
    700: '#484848',
    800: '#363636',
    900: '#1F1F20',
  },
  outline: { 100: '#E6E6E6', 200: '#D4D4D4', 300: '#BDBDBD', 400: '#8C8C8C' },
  background: { 0: '#FFFFFF', 50: '#F6F6F6', 100: '#EDEDED', 200: '#DEDEDE', 900: '#272625' },
  success: { 50: '#EFFBF2', 100: '#D9F5E0', 300: '#8FD3A3', 600: '#1F7A43', 700: '#186238' },
  warning: { 50: '#FFF8EB', 100: '#FDEFCF', 300: '#EDC878', 600: '#8F5A00', 700: '#784A00' },
  error: { 50: '#FEF3F2', 100: '#FEE2E2', 300: '#F3A9A9', 600: '#B91C1C', 700: '#991B1B' },
} as const;

export const FONTS = {
  normal: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const CARD_SHADOW = { boxShadow: '0 0 10px rgba(38, 38, 38, 0.06)' } as const;

/** How wide a page grows at a desk. */
export const PAGE_WIDTH = 680;
