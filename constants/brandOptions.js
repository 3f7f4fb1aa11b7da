export const TONES = ['Warm', 'Expert', 'Playful', 'Bold', 'Calm'];

export const SUGGESTED_COLORS = {
  Amber: '#F4B23E',
  Orange: '#FF7A30',
  Red: '#E63946',
  Pink: '#FF6FA5',
  Purple: '#8B5CF6',
  Blue: '#2F8CFF',
  Navy: '#1D3557',
  Teal: '#14B8A6',
  Lime: '#B6E94B',
  Forest: '#27423A',
  Cream: '#F3EADB',
  White: '#FFFFFF',
};

export const DEFAULT_BRAND = {
  name: '',
  description: '',
  audience: '',
  tone: TONES[0],
  logo: null,
  colors: [SUGGESTED_COLORS.Amber],
  headingFont: 'Montserrat',
  bodyFont: 'Roboto',
};
