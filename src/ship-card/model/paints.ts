/** The model's own colors. They depict paint and cargo, so they are not theme roles. */
export const PAINTS = {
  white: '#EEF2F5',
  glass: '#16283A',
  steel: '#9FB0BD',
  navy: '#3C5E80',
  charcoal: '#4A5866',
  slate: '#566B7E',
  oxide: '#B4553F',
  ochre: '#E3A85E',
  green: '#3F8F7A',
  blue: '#6C9BD2',
} as const;

export const CONTAINER_PAINTS = [
  PAINTS.blue,
  PAINTS.oxide,
  PAINTS.steel,
  PAINTS.green,
  PAINTS.ochre,
  PAINTS.slate,
];
