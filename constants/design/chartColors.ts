import { colorsByScheme, type ColorScheme, type Tone } from './colors';

// No green, amber or red, which mean a status.
const seriesColors: Record<ColorScheme, readonly string[]> = {
  light: ['#2563EB', '#06B6D4', '#8B5CF6', '#EC4899', '#1E3A8A', '#94A3B8'],
  dark: ['#4F8BFF', '#22D3EE', '#A78BFA', '#F472B6', '#BFDBFE', '#64748B'],
};

/** The colour of the chart item at index: that of its status, if it has one. */
export function getChartColor(scheme: ColorScheme, index: number, tone?: Tone): string {
  return tone ? colorsByScheme[scheme][tone].fill : seriesColors[scheme][index % seriesColors[scheme].length];
}
