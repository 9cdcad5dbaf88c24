/** The colours a template can have. White text has a contrast of at least 4.7:1 on each. */
export const SWATCHES = {
  Teal: '#00796B',
  Green: '#2E7D32',
  Olive: '#6B7A12',
  Gold: '#946C00',
  Orange: '#BF5000',
  Brown: '#6D4C41',
  Pink: '#C2185B',
  Purple: '#8E24AA',
  Violet: '#5E35B1',
  Navy: '#283593',
  Blue: '#1565C0',
  Sky: '#027BAD',
} as const;

/** The colour of a tour that has no template. */
export const DEFAULT_TOUR_COLOR: string = SWATCHES.Green;
