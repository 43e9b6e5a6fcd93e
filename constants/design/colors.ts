export type ColorScheme = 'light' | 'dark';

/** What a colour means. Asset statuses map ok to success, in work to warning and faulty to danger. */
export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export interface ToneColors {
  /** Markers, bars and filled buttons. */
  fill: string;
  /** Text and icons, on a surface or on `soft`. */
  text: string;
  soft: string;
}

export interface MapColors {
  land: string;
  park: string;
  water: string;
  building: string;
  road: string;
  majorRoad: string;
  casing: string;
  label: string;
}

export interface Colors extends Record<Tone, ToneColors> {
  canvas: string;
  surface: string;
  sunken: string;
  border: string;
  inputBorder: string;
  text: string;
  textSecondary: string;
  textTertiary: string;
  /** Text on the primary and danger fills. */
  textOnFill: string;
  backdrop: string;
  rail: string;
  toast: string;
  map: MapColors;
}

/** The navy and amber surfaces, which are the same in both schemes. */
export const brandColors = {
  navy: '#0F1B3D',
  navyLight: '#1B2D5E',
  amber: '#FFD27A',
  text: '#F8FAFC',
  textSecondary: '#B6C2D4',
  highlight: 'rgba(255, 255, 255, 0.12)',
} as const;

export const colorsByScheme: Record<ColorScheme, Colors> = {
  light: {
    canvas: '#F6F8FA',
    surface: '#FFFFFF',
    sunken: '#F1F5F9',
    border: '#E2E8F0',
    inputBorder: '#C5CFDC',
    text: '#0F172A',
    textSecondary: '#475569',
    textTertiary: '#5B6B82',
    textOnFill: '#FFFFFF',
    backdrop: 'rgba(15, 23, 42, 0.45)',
    rail: brandColors.navy,
    toast: brandColors.navy,
    neutral: { fill: '#5B6B82', text: '#475569', soft: '#F1F5F9' },
    primary: { fill: '#2563EB', text: '#1D4ED8', soft: '#EAF1FE' },
    success: { fill: '#22A05A', text: '#166534', soft: '#E3F5E9' },
    warning: { fill: '#F59E0B', text: '#B45309', soft: '#FEF3C7' },
    danger: { fill: '#DC2626', text: '#B91C1C', soft: '#FEE8E8' },
    map: {
      land: '#EFF2F5',
      park: '#D7EAD5',
      water: '#C3DDF3',
      building: '#E1E6EC',
      road: '#FFFFFF',
      majorRoad: '#FFF6DF',
      casing: '#D3DAE3',
      label: '#5B687C',
    },
  },
  dark: {
    canvas: '#0B0F17',
    surface: '#131B2E',
    sunken: '#1B2540',
    border: '#27324D',
    inputBorder: '#3A4868',
    text: '#F8FAFC',
    textSecondary: '#B6C2D4',
    textTertiary: '#94A3B8',
    textOnFill: '#FFFFFF',
    backdrop: 'rgba(0, 0, 0, 0.65)',
    rail: '#080C14',
    toast: '#27324D',
    neutral: { fill: '#94A3B8', text: '#B6C2D4', soft: '#1B2540' },
    primary: { fill: '#2563EB', text: '#8AB4FF', soft: '#1A2C57' },
    success: { fill: '#4ADE80', text: '#4ADE80', soft: '#14342A' },
    warning: { fill: '#F59E0B', text: '#FBBF24', soft: '#3A2E14' },
    danger: { fill: '#DC2626', text: '#FF8A80', soft: '#411D26' },
    map: {
      land: '#0E1524',
      park: '#11261F',
      water: '#0F2A47',
      building: '#172036',
      road: '#2A3654',
      majorRoad: '#38476C',
      casing: '#0B111D',
      label: '#9FB0CC',
    },
  },
};
