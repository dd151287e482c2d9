/** One language's strings, from a file for each area. Areas may add to the same group, such as `problems`. */
export default function joinAreas(areas) {
  const strings = {};
  for (const [group, entries] of areas.flatMap(Object.entries)) {
    strings[group] = { ...strings[group], ...entries };
  }
  return strings;
}
