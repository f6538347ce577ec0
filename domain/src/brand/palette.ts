const light = {
  background: '#F6F8FB',
  surface: '#FFFFFF',
  border: '#E2E7EE',
  'input-border': '#8591A3',
  foreground: '#1F2937',
  muted: '#5B6676',
  header: '#0672BC',
  'on-header': '#FFFFFF',
  roofline: '#0563A4',
  primary: '#0672BC',
  'on-primary': '#FFFFFF',
  'primary-soft': '#E8F5FE',
  credit: '#6EE7B7',
  'on-credit': '#053B2C',
  success: '#047857',
  'success-soft': '#DCFAEE',
  warning: '#92500A',
  'warning-soft': '#FEF1D6',
  danger: '#B91C1C',
  'danger-soft': '#FDE7E7',
  neutral: '#475569',
  'neutral-soft': '#EAEEF3',
  backdrop: '#00000088',
  viewer: '#000000',
};

export type ColorToken = keyof typeof light;
export type Palette = Record<ColorToken, string>;

const dark: Palette = {
  ...light,
  background: '#0F172A',
  surface: '#1E293B',
  border: '#334155',
  'input-border': '#6B7A91',
  foreground: '#F1F5F9',
  muted: '#A9B6C8',
  header: '#0B3A5D',
  roofline: '#09304E',
  primary: '#4DBAFA',
  'on-primary': '#06243A',
  'primary-soft': '#12344F',
  success: '#5EE6B5',
  'success-soft': '#113B35',
  warning: '#FBC75A',
  'warning-soft': '#40320F',
  danger: '#FCA5A5',
  'danger-soft': '#481F26',
  neutral: '#CBD5E1',
  'neutral-soft': '#334155',
};

/** The colours of the app. PDFs and mails use `light`. */
export const PALETTES = { light, dark };
