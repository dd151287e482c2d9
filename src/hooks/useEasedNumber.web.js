/** In a browser it is global.css that makes a ring or a bar glide, with no redraw on each frame. */
export default function useEasedNumber(target) {
  return target;
}
