const escape = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** Matches a control's name exactly, or as it goes on after a comma: "Call the dentist, 10:00". */
export const spokenName = (name) => (name instanceof RegExp ? name : new RegExp(`^${escape(name)}(,|$)`));
