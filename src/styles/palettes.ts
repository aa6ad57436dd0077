import type { ThemeName } from '@schemas/settings';

export type ColorScheme = 'light' | 'dark';

/** The base Material 3 roles of one theme. `createTheme` derives the others. */
export interface Palette {
  primary: string;
  onPrimary: string;
  primaryContainer: string;
  onPrimaryContainer: string;
  background: string;
  surface: string;
  surfaceVariant: string;
  onSurface: string;
  onSurfaceVariant: string;
  outlineVariant: string;
}

export const PALETTES: Record<ThemeName, Record<ColorScheme, Palette>> = {
  rose: {
    light: {
      primary: '#B02E5C',
      onPrimary: '#FFFFFF',
      primaryContainer: '#FFD9E2',
      onPrimaryContainer: '#5A0B2B',
      background: '#FFF7F4',
      surface: '#FFFFFF',
      surfaceVariant: '#FCE6E8',
      onSurface: '#2E1F23',
      onSurfaceVariant: '#6E585D',
      outlineVariant: '#E9D3D5',
    },
    dark: {
      primary: '#FFB1C6',
      onPrimary: '#5E1130',
      primaryContainer: '#6E2440',
      onPrimaryContainer: '#FFD9E2',
      background: '#1D1417',
      surface: '#2A1E22',
      surfaceVariant: '#38252C',
      onSurface: '#F5E6E8',
      onSurfaceVariant: '#CDB5BA',
      outlineVariant: '#4A373C',
    },
  },
  sky: {
    light: {
      primary: '#1D6493',
      onPrimary: '#FFFFFF',
      primaryContainer: '#CFE7FB',
      onPrimaryContainer: '#06324F',
      background: '#F5FAFD',
      surface: '#FFFFFF',
      surfaceVariant: '#E1EFF9',
      onSurface: '#1B242B',
      onSurfaceVariant: '#53626D',
      outlineVariant: '#CFDEE8',
    },
    dark: {
      primary: '#9BCDF7',
      onPrimary: '#003351',
      primaryContainer: '#1B4A6B',
      onPrimaryContainer: '#CFE7FB',
      background: '#11181D',
      surface: '#1B252C',
      surfaceVariant: '#22313C',
      onSurface: '#E3ECF3',
      onSurfaceVariant: '#B0C0CC',
      outlineVariant: '#34444F',
    },
  },
  honey: {
    light: {
      primary: '#8A5800',
      onPrimary: '#FFFFFF',
      primaryContainer: '#FFE2A8',
      onPrimaryContainer: '#422900',
      background: '#FFFAEF',
      surface: '#FFFFFF',
      surfaceVariant: '#FBEED2',
      onSurface: '#2A2216',
      onSurfaceVariant: '#6A5D47',
      outlineVariant: '#E8DABC',
    },
    dark: {
      primary: '#F6C063',
      onPrimary: '#452B00',
      primaryContainer: '#5F4108',
      onPrimaryContainer: '#FFE2A8',
      background: '#1B160E',
      surface: '#282116',
      surfaceVariant: '#362B19',
      onSurface: '#F2E9D9',
      onSurfaceVariant: '#CBBDA3',
      outlineVariant: '#483D2A',
    },
  },
  lilac: {
    light: {
      primary: '#6B4AAE',
      onPrimary: '#FFFFFF',
      primaryContainer: '#E9DDFF',
      onPrimaryContainer: '#2C1263',
      background: '#FAF7FE',
      surface: '#FFFFFF',
      surfaceVariant: '#EEE6FA',
      onSurface: '#241F2D',
      onSurfaceVariant: '#615A6E',
      outlineVariant: '#DDD4EA',
    },
    dark: {
      primary: '#D0BCFF',
      onPrimary: '#381E72',
      primaryContainer: '#4B3780',
      onPrimaryContainer: '#E9DDFF',
      background: '#17141E',
      surface: '#231E2D',
      surfaceVariant: '#2E273D',
      onSurface: '#EBE5F4',
      onSurfaceVariant: '#BFB6CE',
      outlineVariant: '#40384F',
    },
  },
};
