/** English function words, and the pieces that contractions split into. */
const FUNCTION_WORDS = `
  a about after again all also am an and any are as at be because been before being between both
  but by can could d did didn do does doesn doing don during each for from had has have having he
  her here hers him his how i if in into is isn it its just ll m many me more most much my no nor
  not of on only or other our ours over re s she should so some such t than that the their theirs
  them then there these they this those through to too under until us ve very was wasn we were what
  when where which while who whom whose why will with would you your yours`;

/** Words that frame a question about saved notes and say nothing of its subject. */
const FRAMING_WORDS = `
  anything describe discuss discussed discussing discussion explain mention mentioned note noted
  notes please remind said save saved say says summarise summarize summary talk talked talking tell
  think thought write wrote`;

/** `chunk_index` leaves these out, so a change needs a migration that rebuilds it. */
export const STOP_WORDS: ReadonlySet<string> = new Set(
  `${FUNCTION_WORDS} ${FRAMING_WORDS}`.trim().split(/\s+/),
);
