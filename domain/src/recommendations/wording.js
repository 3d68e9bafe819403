/** "every week", "every 6 weeks", or null for a one-off. */
export function frequencyWords(weeks) {
  if (!weeks) {
    return null;
  }
  return weeks === 1 ? 'every week' : `every ${weeks} weeks`;
}

/** "Verruca treatment (Left foot, heel), every 2 weeks" */
export function describeRecommendation({ title, site, frequencyWeeks }) {
  const what = site ? `${title} (${site})` : title;
  return [what, frequencyWords(frequencyWeeks)].filter(Boolean).join(', ');
}
