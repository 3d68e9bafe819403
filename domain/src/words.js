export const capitalised = text => text.charAt(0).toUpperCase() + text.slice(1);

export const twoDigits = number => String(number).padStart(2, '0');

/** Whether a word is such as "Mrs" or "Dr.", which comes before a name. */
export const isTitle = word =>
  /^(mr|mrs|ms|miss|mx|master|dr|rev|revd|prof|sir|dame|lady)\.?$/i.test(word);
