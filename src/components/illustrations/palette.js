export const palette = {
  cream: '#F7F2E4',
  fur: '#E4D9C1',
  furShade: '#CDBF9F',
  sand: '#E9C48A',
  stripe: '#D9A65A',
  nose: '#D98A3D',
  whisker: '#B9B1A3',
  ink: '#453E35',
};
