const COLOR_NAMES = {
  '000': 'black',
  100: 'red',
  '010': 'lime',
  '001': 'blue',
  111: 'white',
};

/** The CSS name of the nearest corner of the RGB cube. */
export function getColorName(channels) {
  return COLOR_NAMES[
    channels.map((channel) => Math.round(channel / 255)).join('')
  ];
}
